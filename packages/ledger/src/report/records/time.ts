let swedishClock: Intl.DateTimeFormat | undefined;

/** An instant as a clock in Sweden showed it: "2026-03-04 14:05". */
export function swedishTime(instant: Date): string {
  swedishClock ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Stockholm',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  return swedishClock.format(instant);
}
