import { screen } from '@testing-library/react-native';
import { newBooks } from '../../../test-support/books';
import { enter, purchase } from '../../../test-support/proposals';
import { fill, press, startApp } from './harness';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };

test('a withdrawal is booked from its template', async () => {
  await startApp(await newBooks({ form: 'sole' }, YEAR_2027));
  await press('Ny händelse');
  await press('Eget uttag');
  await fill('Belopp', '12 000');
  await press('Bokför');
  expect(await screen.findByRole('heading', { name: 'Verifikation 1' })).toBeOnTheScreen();
});

test('an overdue invoice is paid from Home', async () => {
  const books = await newBooks({}, YEAR_2027);
  await enter(books, purchase(125000, { 25: 25000 }, { payer: 'unpaid', date: '2027-01-02', dueDate: '2027-01-04' }));
  await startApp(books);
  await press(/1 faktura har förfallit/);
  await press(/Kontorsbolaget/);
  await press('Registrera betalning');
  await press('Bokför');
  expect(await screen.findByRole('heading', { name: 'Verifikation 2' })).toBeOnTheScreen();
});
