import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef, openTab } from '../src/navigation/routes';
import { device } from './device';
import { onboard, press, startApp } from './harness';

test('acceptance checks 1-6 and 12: receipts are scanned offline, numbered and corrected', async () => {
  const options = { cwd: join(__dirname, '../../..'), encoding: 'utf8', maxBuffer: 50_000_000 } as const;
  const read = JSON.parse(execFileSync(process.execPath, [join(__dirname, 'read-receipts.mjs')], options));
  device.online = false;
  device.reader = {
    read: async ({ name }) => read[name].reading,
    pages: async () => [],
    render: async () => ({ jpeg: new Uint8Array(), width: 1, height: 1 }),
  };
  const scan = async (name) => {
    device.picks.push([{ name, bytes: new Uint8Array(Buffer.from(read[name].jpeg, 'base64')) }]);
    await press('Skanna');
  };
  const heading = (name) => screen.findByRole('heading', { name });
  await startApp();
  await onboard();
  expect(await screen.findByText('0 verifikationer')).toBeOnTheScreen();

  await scan('first');
  await press(/^Skapa/);
  expect((await screen.findAllByText('100,00')).length).toBeGreaterThan(0);
  await press('Ändra rader');
  await fireEvent.changeText((await screen.findAllByLabelText(/Debet/))[0], '100,01');
  expect(await screen.findByRole('button', { name: /^Bokför/ })).toBeDisabled();
  await press('Använd förslaget');
  await press(/Vad köpte du/);
  await press(/^Kontorsmateri/, 'radio');
  await press(/^Bokför/);
  expect(await heading('Verifikation 1')).toBeOnTheScreen();
  const first = navigationRef.getCurrentRoute()?.params;

  await act(async () => openTab('Home'));
  await scan('second');
  expect((await screen.findAllByText(/6110/)).length).toBeGreaterThan(0);
  await press(/^Bokför/);
  expect(await heading('Verifikation 2')).toBeOnTheScreen();

  await act(async () => navigationRef.navigate('Verification', first));
  await press('Rätta');
  await press('Vänd verifikationen');
  expect(await heading('Verifikation 3')).toBeOnTheScreen();
}, 180_000);
