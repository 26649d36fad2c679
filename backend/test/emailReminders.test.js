import { addDays, DAY_MS, indiaDay } from '@pahiya/core/dates';
import { beforeEach, expect, test, vi } from 'vitest';
import { useServer } from '../../test/support/useServer.js';
import job from '../src/jobs/sendEmailReminders.js';

const server = useServer({ env: { LOG_LEVEL: 'silent' } });
const inDays = (days) => addDays(indiaDay(new Date()), days);
beforeEach(() => server.clock.reset());

async function subscriber(account) {
  const owner = await server.signUp(account);
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9600 });
  await owner.put('/me/email-reminders', { isOn: true }).expect(200);
  return {
    ...owner,
    vehicleId,
    paper: (type, dueDate) => owner.add('reminder', { vehicleId, type, dueDate, dueOdometerKm: null }),
    mails: () => server.inbox.messages.filter(({ to, headers }) => to === owner.email && headers),
  };
}

test('an expiry is mailed a week ahead, on the day, and one, three and seven days late, however often the job runs', async () => {
  const owner = await subscriber();
  await owner.paper('insurance', inDays(9));
  const mailedOn = [];
  for (let day = 0; day < 20; day += 1) {
    await Promise.all([job.run(server.ctx), job.run(server.ctx)]);
    while (mailedOn.length < owner.mails().length) mailedOn.push(day);
    server.clock.advance(DAY_MS);
  }
  expect(mailedOn).toEqual([2, 9, 10, 12, 16]);
});

test('one mail a day tells everything, in the language of the account', async () => {
  const owner = await subscriber({ language: 'hi' });
  await owner.paper('puc', '2020-06-02');
  await owner.add('licence', { dueDate: inDays(0) });
  await owner.add('reminder', { vehicleId: owner.vehicleId, dueOdometerKm: 10_000 });
  await job.run(server.ctx);
  await owner.paper('insurance', inDays(0));
  for (const isOn of [false, true]) await owner.put('/me/email-reminders', { isOn }).expect(200);
  await job.run(server.ctx);
  expect(owner.mails()).toMatchObject([{ subject: expect.stringMatching(/^3 रिमाइंडर/) }]);
  for (const words of ['2 जून 2020', 'ड्राइविंग लाइसेंस', '400 किमी']) expect(owner.mails()[0].text).toContain(words);
});

test('no mail goes for a sold vehicle, to someone who is leaving, or to someone who has not asked', async () => {
  const owners = [await subscriber(), await subscriber(), await subscriber()];
  for (const owner of owners) await owner.paper('puc', inDays(0));
  await owners[0].patch(`/vehicles/${owners[0].vehicleId}`, { soldOn: inDays(0) }).expect(200);
  await owners[1].delete('/me').expect(200);
  await owners[2].put('/me/email-reminders', { isOn: false }).expect(200);
  await job.run(server.ctx);
  expect(owners.flatMap((owner) => owner.mails())).toEqual([]);
});

test('a post to the link unsubscribes, but opening it or forging it does not', async () => {
  const owner = await subscriber();
  const other = await subscriber();
  await owner.paper('puc', inDays(0));
  await job.run(server.ctx);
  const [path] = /\/unsubscribe\/\S+/.exec(owner.mails()[0].text);
  const areOn = () => Promise.all([owner, other].map(async (one) => (await one.get('/me')).body.emailReminders));
  await server.signedOut.get(path).expect(200, /Stop these emails/);
  await server.signedOut.post(path.replace(owner.id, other.id)).expect(404);
  expect(await areOn()).toEqual([true, true]);
  await server.signedOut.post(path).type('form').send('List-Unsubscribe=One-Click').expect(200);
  expect(await areOn()).toEqual([false, true]);
});

test.each([
  ['a refused connection is tried again that day', { syscall: 'connect' }, 1],
  ['a timeout may have delivered it, so it waits a day', { code: 'ETIMEDOUT' }, 0],
])('%s', async (_, failure, sameDay) => {
  const owner = await subscriber();
  await owner.paper('puc', inDays(5));
  vi.spyOn(server.ctx.mail, 'send').mockRejectedValueOnce(failure);
  await job.run(server.ctx);
  await job.run(server.ctx);
  expect(owner.mails()).toHaveLength(sameDay);
  server.clock.advance(DAY_MS);
  await job.run(server.ctx);
  expect(owner.mails()).toHaveLength(1);
});
