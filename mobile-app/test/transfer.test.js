import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sumInr } from '@pahiya/core/money';
import { DRIVVO } from '../../test/support/logbooks';
import { disk } from './standIns/disk';
import { otherApps } from './standIns/otherApps';
import { press, record, renderApp, type } from './support/renderApp';

const offerFile = (content) => (otherApps.chosen = { name: 'drivvo.csv', content });

const serverSends = (content) =>
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (url, file) => {
    if (content instanceof Error) throw content;
    file.write(content);
    return file;
  });

test('a logbook is imported with no network, and its copy is not left behind', async () => {
  const { stored } = await renderApp({ path: 'import', records: [record('vehicle')] });
  await press('Choose a file');
  offerFile(`\uFEFF${DRIVVO}`);
  await press('Choose a file');
  await press('Import 5 entries');

  await screen.findByText('5 entries added to your Swift');
  expect(sumInr(await stored('expense'))).toBe(5040.5);
  expect(await stored('maintenanceEvent')).toMatchObject([{ costInr: 900, expenseId: expect.any(String) }]);
  expect(new Directory(Paths.cache, 'DocumentPicker').list()).toEqual([]);
});

test("a file whose readings are above the odometer may be another vehicle's", async () => {
  await renderApp({ path: 'import', records: [record('vehicle', { odometerKm: 900 })] });
  offerFile(DRIVVO);
  await press('Choose a file');
  expect(await screen.findByText(/reading of 1,600 km, above the latest one of 900 km/)).toBeOnTheScreen();
});

test('a full disk stops an import with a message, and it can be tried again', async () => {
  const { services, stored } = await renderApp({ path: 'import', records: [record('vehicle')] });
  offerFile(DRIVVO);
  await press('Choose a file');
  await screen.findByText('From Drivvo');
  jest.spyOn(services.storage, 'write').mockRejectedValueOnce(new Error('Full'));
  await press('Import 5 entries');
  await screen.findByText(/storage may be full/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import 5 entries' })).toBeEnabled());
  await press('Import 5 entries');
  await screen.findByText('5 entries added to your Swift');
  expect(await stored('expense')).toHaveLength(5);
});

test('an Excel file opens at its choice of sheet', async () => {
  const { stored } = await renderApp({ path: 'import', records: [record('vehicle')] });
  offerFile(new Uint8Array(readFileSync(`${__dirname}/../../test/support/imports/two-sheets.xlsx`)));
  await press('Choose a file');
  await press('Tolls', 'radio');
  await press('Import 1 entry');
  await screen.findByText('1 entry added to your Swift');
  expect(await stored('expense')).toMatchObject([{ category: 'toll', amountInr: 85, date: '2026-03-04' }]);
});

test('a single message opens its form filled in', async () => {
  await renderApp({ path: 'import', records: [record('vehicle')] });
  await press('Paste messages');
  await type('Bank, UPI or FASTag messages', 'Rs.1,500.00 spent at SAMPLEFUELS on 15/03/26.');
  await press('Read them');
  expect(await screen.findByDisplayValue('1500')).toBeOnTheScreen();
});

test('an export is downloaded as its owner, shared, and saved to a chosen folder', async () => {
  await renderApp({ path: 'export', user: { isPremium: true } });
  const download = serverSends('PK the zip');
  await press('Export my data');
  await press('Share');
  const [url, file, { headers }] = download.mock.lastCall;
  expect([url, headers]).toEqual([expect.stringMatching(/\/me\/export$/), { Authorization: 'Bearer access' }]);
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/zip' }));

  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(Paths.document);
  await press('Save to a folder');
  await screen.findByText('Saved');
  expect(await new File(Paths.document, file.name).text()).toBe('PK the zip');
});

test.each([
  [/needs Premium/, new Error('Unable to download a file: response has status: 403')],
  [/server had a problem/, new Error('Unable to download a file: response has status 502')],
  [/You're offline/, '<html>Sign in to Wi-Fi</html>'],
  [/storage may be full/, 'PK the zip', 4],
])('a failed export says %s and leaves no file', async (message, reply, freeBytes = Infinity) => {
  await renderApp({ path: 'export', user: { isPremium: true } });
  serverSends(reply);
  disk.freeBytes = freeBytes;
  await press('Export my data');
  await screen.findByText(message);
  expect(new Directory(Paths.cache, 'export').exists).toBe(false);
});
