import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import * as photoPicker from '../src/services/photoPicker';
import { pictureFile } from './standIns/camera';
import { disk } from './standIns/disk';
import { otherApps } from './standIns/otherApps';
import { press, record, renderApp, USER } from './support/renderApp';

const car = record('vehicle');
const paper = record('paper', { vehicleId: car.id, helpline: '1800 (000) 0000' });
const storedFiles = () => new Directory(Paths.document, 'papers', USER.id);

test("another phone's PDF is fetched ahead, opens in this phone's viewer, and leaves at sign-out", async () => {
  const id = randomUUID();
  const at = new Date().toISOString();
  const data = {
    id,
    vehicleId: car.id,
    paperId: paper.id,
    format: 'pdf',
    blobUrl: '/copy',
    createdAt: at,
    updatedAt: at,
  };
  const replies = {
    'GET /copy': jest.fn(() => Uint8Array.from([1, 2, 3]).buffer),
    'POST /sync': (config) => {
      const { changes } = JSON.parse(config.data);
      const own = changes
        .flatMap(({ ops }) => ops)
        .map((op) => ({ ...op, data: { id: op.id, ...op.set, updatedAt: at } }));
      const results = changes.map((change) => ({ id: change.id, status: 'applied' }));
      return { results, records: [...own, { type: 'paperCopy', id, data }], cursor: '3~', more: false };
    },
  };
  const openLink = jest.fn(async () => {});
  await renderApp({ records: [car, paper], replies, path: 'papers', services: { openLink } });
  await screen.findByText('Your copy is on this phone');
  const [file] = storedFiles().list();
  expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  await press(/Call your insurer/);
  expect(openLink).toHaveBeenCalledWith('tel:18000000000');

  await press('Show papers');
  await screen.findByRole('button', { name: 'Open PDF', disabled: false });
  await press('Open PDF');
  expect((Platform.OS === 'android' ? startActivityAsync : shareAsync).mock.lastCall).toMatchObject(
    Platform.OS === 'android'
      ? ['android.intent.action.VIEW', { data: expect.stringMatching(/^content:/), type: 'application/pdf', flags: 1 }]
      : [file.uri, { UTI: 'com.adobe.pdf' }],
  );

  screen.unmount();
  await renderApp({ records: [car], path: 'settings' });
  await press('Sign out');
  await press(/^Sign out/);
  await screen.findByText('Send code');
  expect([storedFiles().exists, replies['GET /copy'].mock.calls.length]).toEqual([false, 1]);
});

test('a copy that was being photographed when Android closed the app becomes a copy, never a photo', async () => {
  const hanging = { ...photoPicker, takePhoto: () => new Promise(() => {}), interruptedPicks: async () => [] };
  const { services } = await renderApp({
    records: [car, paper],
    path: `papers/${paper.id}`,
    services: { photoPicker: hanging },
  });
  await press('Camera');
  screen.unmount();

  const rescuing = { ...photoPicker, interruptedPicks: async () => [pictureFile()] };
  const { stored } = await renderApp({ services: { storage: services.storage, photoPicker: rescuing } });
  await waitFor(async () => expect(await stored('paperCopy')).toMatchObject([{ paperId: paper.id, format: 'jpg' }]));
  expect(await stored('photo')).toEqual([]);
});

test('a PDF that the picker has no room to copy is blamed on storage', async () => {
  await renderApp({ records: [car, paper], path: `papers/${paper.id}` });
  otherApps.chosen = { name: 'policy.pdf', content: '%PDF-1.7 %%EOF' };
  disk.freeBytes = 0;
  await press(/^PDF/);
  expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
});
