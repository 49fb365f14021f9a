import { screen } from '@testing-library/react-native';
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
