import { addDays, addMonths, DAY_MS, localDay } from '@pahiya/core/dates';
import { tableOf } from '@pahiya/core/records';
import { agendaOf } from '@pahiya/core/reminders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { memoryStorage } from '../../test/support/memoryStorage';
import { accountStorage } from '../src/offline/scopedStorage';
import { createNotifier } from '../src/offline/service/notifier';
import notifications from '../src/services/notifications';
import printer from '../src/services/print';
import { disk } from './standIns/disk';
import { centre } from './standIns/notificationCentre';
import { press, record, renderApp, type, USER } from './support/renderApp';

const today = localDay(Date.now());
const car = record('vehicle', { odometerKm: 9000, plate: 'MH12AB1234' });
const paperIn = (days) =>
  record('reminder', { vehicleId: car.id, type: 'insurance', dueDate: addDays(today, days), dueOdometerKm: null });
const held = () => [...centre.held.values()];
const holds = (count) => waitFor(() => expect(held()).toHaveLength(count));

test('the first reminder asks for permission and is scheduled; a change of language or a deletion reschedules', async () => {
  const { services } = await renderApp({ records: [car], path: 'reminders' });
  await press('Add reminder');
  expect(centre.prompts).toBe(0);
  await press('Save reminder');
  await holds(6);
  expect(centre.prompts).toBe(1);
  expect(Object.keys(centre.channels)).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
  expect(held()[0].content.title).toBe('How far has your Swift gone?');
  expect(held()[2]).toMatchObject({
    content: { body: 'Due today.' },
    trigger: { channelId: 'reminders', timestamp: new Date(`${addMonths(today, 12)}T09:00:00`).getTime() },
  });

  await act(() => services.preferences.choose({ language: 'hi' }));
  await waitFor(() => expect(held()[3].content.title).toBe('जनरल सर्विस · Swift'));
  await act(() => services.preferences.choose({ language: 'en', notifications: false }));
  await holds(0);
  await act(() => services.preferences.choose({ notifications: true }));
  await holds(6);

  await press(/General service/);
  await press('Delete');
  await holds(0);
});

test('a refusal costs only the notifications', async () => {
  centre.answer = 'denied';
  const { stored } = await renderApp({ records: [car], path: 'reminders' });
  await press('Add reminder');
  await type('Due at odometer', '9400');
  await press('Save reminder');
  await screen.findByText('Open settings');
  expect(screen.getByText('Due')).toBeOnTheScreen();
  expect(await stored('reminder')).toHaveLength(1);
  expect([...held(), ...centre.shown]).toEqual([]);
});

test('a distance notifies at once when it is reached, and a tap leads to Mark done', async () => {
  centre.status = 'granted';
  const reminder = record('reminder', { vehicleId: car.id, everyKm: 5000 });
  const { stored } = await renderApp({ records: [car, reminder], path: `odometer/${car.id}` });
  await type('Odometer', '10,020');
  await press('Save reading');
  await waitFor(() => expect(centre.shown).toHaveLength(1));
  expect(centre.shown[0].trigger).toEqual(
    Platform.OS === 'android' ? { type: 'channel', channelId: 'reminders' } : null,
  );
  expect(await centre.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  await act(async () => centre.tap(centre.shown[0]));
  await press('Mark done');
  await type('Cost', '1200');
  await press('Save service');
  await screen.findByText(/at 15,020 km, around/);
  expect(await stored('expense')).toMatchObject([{ category: 'service', amountInr: 1200 }]);
  expect(centre.shown).toHaveLength(1);
});

test('a tap that launches the app opens its reminder, once', async () => {
  const paper = paperIn(90);
  centre.tap({ content: { data: { path: `/app/reminders?id=${paper.id}` } } });
  await renderApp({ records: [car, paper] });
  await screen.findByText('From your notification');
  expect(screen.getByRole('button', { name: 'Renewed' })).toBeOnTheScreen();
  expect(centre.lastResponse).toBeNull();
});

test.each([
  ['whose alarm was cancelled', { isStillListed: true }, 1],
  ['that fell due while the phone was off', { upMs: 60_000 }, Platform.OS === 'android' ? 1 : 0],
  ['that was shown and swiped away', {}, 0],
])(
  'at the next launch, a notice %s is shown only if it was missed',
  async (_, { isStillListed, upMs = 30 * DAY_MS }, count) => {
    const paper = paperIn(10);
    const tables = { vehicle: tableOf([car]), reminder: tableOf([{ id: paper.id, ...paper.set, createdAt: today }]) };
    const storage = accountStorage(memoryStorage(), USER.id);
    async function launch() {
      const notifier = createNotifier({ notifications, storage });
      await notifier.update({ agenda: agendaOf(tables, today), isOn: true, messageOf: (notice) => notice });
      await notifier.pause();
    }

    await launch();
    const [{ identifier, trigger }] = held();
    if (!isStillListed) centre.held.delete(identifier);
    const calendar = jest.spyOn(Date, 'now').mockReturnValue(trigger.timestamp + DAY_MS);
    // The preset's `performance.now` is a mock itself, so restoring a spy on it would leave React with no clock.
    const uptime = jest.replaceProperty(globalThis, 'performance', { now: () => upMs });
    await launch();
    await launch();
    calendar.mockRestore();
    uptime.restore();
    expect(centre.shown.map((request) => request.identifier)).toEqual(Array(count).fill(identifier));
    expect(held()).toHaveLength(4);
  },
);

test("no more than 64 are held, a trip's alarm pushes none out, and signing out takes them all away", async () => {
  centre.status = 'granted';
  const papers = Array.from({ length: 30 }, (_, index) => paperIn(index * 20 - 5));
  await renderApp({ records: [car, ...papers], path: 'settings' });
  await waitFor(() => expect(centre.shown).toHaveLength(1));
  const reminders = held();
  await notifications.setTripAlarm({ title: 'Recording stopped', at: Date.now() + 300_000 });
  expect(held()).toHaveLength(64);
  expect(held()).toEqual(expect.arrayContaining(reminders));
  await press('Sign out');
  await press(/^Sign out/);
  await screen.findByText('Send code');
  expect([...held(), ...centre.shown]).toEqual([]);
});

test('the history is shared as an A4 PDF under a telling name, and a failure is shown', async () => {
  const service = record('maintenanceEvent', { vehicleId: car.id, costInr: 1200 });
  await renderApp({ records: [car, service], path: `service-history/${car.id}` });
  await press('Share PDF');
  await press('Include costs', 'switch');
  await press('Share PDF');

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(printToFileAsync.mock.calls).toMatchObject([
    [{ html: expect.not.stringContaining('₹'), width: 595, height: 842 }],
    [{ html: expect.stringContaining('₹1,200') }],
  ]);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, new File(uri).exists, mimeType]).toEqual([
    `service-history-MH12AB1234-${today}.pdf`,
    true,
    'application/pdf',
  ]);

  disk.freeBytes = 0;
  await press('Share PDF');
  expect(await screen.findByText(/Couldn't make the PDF/)).toBeOnTheScreen();

  printer.clear();
  expect(new File(uri).exists).toBe(false);
});
