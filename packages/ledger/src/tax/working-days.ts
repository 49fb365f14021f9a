import { addDays, daysBetween, type IsoDate, weekday } from '../dates.ts';

// Lag (1989:253) om allmänna helgdagar, with the three eves of lag (1930:173) om beräkning av lagstadgad tid.
const FIXED_DAYS_OFF = new Set(['01-01', '01-06', '05-01', '06-06', '12-24', '12-25', '12-26', '12-31']);
/** Good Friday, Easter Monday and Ascension Day. */
const DAYS_OFF_FROM_EASTER = new Set([-2, 1, 39]);
const FRIDAY = 5;

/** The Gregorian computus, in Lichtenberg's form. */
function easterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const golden = year % 19;
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const age = (19 * golden + lunarShift) % 30;
  const fullMoon = addDays(`${year}-03-21`, age - Math.floor((age + Math.floor(golden / 11)) / 29));
  return addDays(fullMoon, 7 - weekday(fullMoon));
}

function isDayOff(date: IsoDate): boolean {
  const day = weekday(date);
  const inYear = date.slice(5);
  const midsummerEve = day === FRIDAY && inYear >= '06-19' && inYear <= '06-25';
  const fromEaster = daysBetween(easterSunday(Number(date.slice(0, 4))), date);
  return day === 0 || day === 6 || midsummerEve || FIXED_DAYS_OFF.has(inYear) || DAYS_OFF_FROM_EASTER.has(fromEaster);
}

/** A deadline that falls on a day off moves to the next working day. */
export function workingDayFrom(date: IsoDate): IsoDate {
  return isDayOff(date) ? workingDayFrom(addDays(date, 1)) : date;
}
