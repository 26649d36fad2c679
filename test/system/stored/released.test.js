// Each folder here is what one released format stored: a plain pg_dump, the media folder and a phone's storage, with
// what the API and the app showed then. A sample is never edited. A new format adds a folder.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { readMeter } from '@pahiya/core/trips';
import { describe, expect, onTestFinished, test } from 'vitest';
import recutJob from '../../../backend/src/jobs/recutStories.js';
import { startSession } from '../../../backend/src/services/auth/sessions.js';
import { runOn } from '../../../dev/database.js';
import { createRecorder } from '../../../mobile-app/src/offline/trips/recorder.js';
import { callerAt } from '../../support/people.js';
import { createTestDatabase } from '../../support/server.js';
import { handFedLocation } from '../../support/tracks.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork, recordsIn, shownOn } from '../sync/device.js';
import { tablesOn } from '../sync/serverRecords.js';

describe.each(readdirSync(import.meta.dirname).filter((name) => name.startsWith('format-')))('%s', (format) => {
  const folder = `${import.meta.dirname}/${format}`;
  const read = (file) => readFileSync(`${folder}/${file}`, 'utf8');
  const { replies, shown, recordedKm } = JSON.parse(read('expected.json'));
  const owner = replies['/me'];
  // A migration may add records, as it does for a vehicle's readings.
  const sampled = (records) => records.filter(({ id }) => shown.some((record) => record.id === id));

  const server = useServer(async () => {
    const DATABASE_URL = await createTestDatabase();
    await runOn(DATABASE_URL, read('database.sql'));
    return { env: { DATABASE_URL } };
  });

  test('the database and its files open whole once migrated', async () => {
    cpSync(`${folder}/media`, server.env.MEDIA_DIR, { recursive: true });
    const api = callerAt(server.url, (await startSession(server.ctx, owner)).accessToken);
    await recutJob.run(server.ctx);
    for (const [path, reply] of Object.entries(replies)) expect((await api.get(path)).body).toMatchObject(reply);
    await api.get(replies['/photos'].items[0].blobUrl).expect(200).expect('Content-Type', 'image/jpeg');
    for (const { blobUrl } of shown.filter((record) => record.blobUrl)) await api.get(blobUrl).expect(200);
  });

  test("a phone's storage opens with no network, resumes its trip, and sends what was waiting", async () => {
    const phone = Object.assign(createDevice(server), { onRequest: noNetwork });
    onTestFinished(phone.kill);
    for (const [key, value] of Object.entries(JSON.parse(read('device.json')))) await phone.disk.write(key, value);
    expect(sampled(shownOn(await phone.launch(owner)))).toMatchObject(shown);

    const recorder = createRecorder({ storage: phone.disk, location: handFedLocation() });
    await recorder.open(owner.id);
    expect(readMeter(recorder.state.getState().meter).distanceKm).toBeCloseTo(recordedKm, 1);

    // A sample holds no tokens, so the first sync ends the sign-in and the second follows a new one.
    await Object.assign(phone, { onRequest: (send) => send() }).account.sync();
    const cursors = [];
    phone.onRequest = (send, { data }) => (cursors.push(JSON.parse(data).cursor), send());
    await (await phone.launch(owner)).account.sync();
    expect(cursors).not.toContain(0);
    expect(phone.state()).toMatchObject({ changes: [], damagedChanges: 0, failure: null });
    const stored = recordsIn(await tablesOn(server));
    expect(sampled(stored)).toMatchObject(shown.map(({ updatedAt, ...record }) => record));
  });
});
