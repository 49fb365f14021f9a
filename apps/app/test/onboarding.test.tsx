import { screen } from '@testing-library/react-native';
import { book, newBooks, posting } from '../../../test-support/books.ts';
import { fill, onboard, press, startApp } from './harness';

test('a fresh install goes through onboarding to an empty Home', async () => {
  await startApp();
  await onboard();
  expect(await screen.findByText('0 verifikationer')).toBeOnTheScreen();
  expect(await screen.findByText('0 av 30')).toBeOnTheScreen();
});

test('a wrong number and a sole trader’s broken year are refused beside their fields', async () => {
  await startApp();
  await fill('Företagets namn', 'Annas Snickeri');
  await fill('Personnummer', '556000-0175');
  await fill('Sista dag', '2027-06-30');
  await press('Kom igång');
  expect(await screen.findByText(/Det där är ett organisationsnummer/)).toBeOnTheScreen();
  expect(screen.getByText(/slutar den 31 december/)).toBeOnTheScreen();
});

test('books from a newer version are refused with a sentence, and left untouched', async () => {
  const books = await newBooks();
  await books.host.sql.exec('pragma user_version = 999');
  await startApp(books);
  expect(await screen.findByText(/sparad av en nyare version/)).toBeOnTheScreen();
  expect(await books.host.sql.query('pragma user_version', [])).toEqual([[999]]);
});

test('existing books open on Home, and a verification is two taps away', async () => {
  const books = await newBooks();
  await book(books, posting('2026-03-04', { 6110: 10000, 2641: 2500, 1930: -12500 }, { text: 'Papper' }));
  await startApp(books);
  await press(/1 verifikation/);
  await press(/Papper/);
  expect(await screen.findByRole('heading', { name: 'Verifikation 1' })).toBeOnTheScreen();
  expect(screen.getByText('Debiterad ingående moms')).toBeOnTheScreen();
});
