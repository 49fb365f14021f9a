import type { Books } from '@bookkeeping/books/books';
import { openMemoryHost } from '@bookkeeping/books/node/memory-host';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/shell/app';
import { device } from './device';

/** Starts the whole app on real SQLite: on books from `newBooks`, or as a fresh install. */
export async function startApp(books?: Books): Promise<void> {
  device.host = books?.host ?? openMemoryHost({ now: () => new Date('2027-01-06T09:00:00Z') });
  await render(<App />);
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

export async function onboard(name = 'Exempelbolaget AB'): Promise<void> {
  await press('Aktiebolag', 'radio');
  await fill('Företagets namn', name);
  await fill('Organisationsnummer', '556000-0175');
  await press('Kom igång');
  await screen.findByRole('heading', { name });
}
