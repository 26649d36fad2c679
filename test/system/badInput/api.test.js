// BAD_REQUESTS sets the length of the run, and TEST_SEED its choices.
import { randomUUID } from 'node:crypto';
import { RECORD_TYPES } from '@pahiya/core/records';
import { expect, test } from 'vitest';
import { startSession } from '../../../backend/src/services/auth/sessions.js';
import { DEMO_OWNER, loadDemo } from '../../../dev/demo/index.js';
import { createDice } from '../../support/dice.js';
import { change } from '../../support/ops.js';
import { callerAt } from '../../support/people.js';
import { SAMPLES } from '../../support/samples.js';
import { useServer } from '../../support/useServer.js';
import { startCappedServer } from './cappedServer.js';
import { requestMaker } from './requests.js';

const REQUESTS = Number(process.env.BAD_REQUESTS ?? 1000);
const MODELS_BY_NAME = Object.entries({
  vehicleMember: /vehicle-member/,
  drive: /drive/,
  invite: /invite/,
  modSuggestion: /mod-suggestion/,
  vehicle: /vehicle/,
  tour: /tour/,
  tripBill: /trip-bill/,
  trip: /trip/,
  reading: /reading/,
  savedPlace: /place/,
  maintenanceEvent: /maintenance|doneBy/,
  reminder: /reminder/,
  expense: /expense/,
  freeCharge: /free-charge/,
  ownership: /ownership/,
  earning: /earning/,
  fixedPayment: /fixed-payment/,
  repeatingCost: /repeating/,
  paymentChange: /payment-change/,
  buildEntry: /build/,
  paperCopy: /paper-cop/,
  paper: /paper/,
  licenceCopy: /licence-cop/,
  licence: /licence/,
  album: /album/,
  photo: /photo|media/i,
  community: /communit/,
  comment: /comment/,
  post: /post|target/,
  mod: /mod|wishlist/,
  user: /user|member|block|author/,
});

const server = useServer();
const dice = createDice();

/** A fingerprint of all that a refused request must leave alone. */
async function fingerprint({ pool }) {
  const counts = [
    'Post',
    'Comment',
    'Community',
    'Membership',
    'Report',
    'ModerationAction',
    'Mod',
    'ModSuggestion',
    'Ban',
    'Activity',
    'PostLink',
    'Invite',
    'FuelPrice',
    'RecordVersion',
  ];
  const { rows } = await pool.query(`
    SELECT ARRAY[${counts.map((table) => `(SELECT count(*) FROM "${table}")`)}] AS counts,
      (SELECT md5(string_agg(u::text, '' ORDER BY u."id")) FROM "User" u) AS accounts`);
  return rows[0];
}

/** Without a real code, a request for a post's link or an invite would get no further than its look-up. */
async function liveCodes(person) {
  const post = (await person.post('/posts', { text: `Ride ${dice.below(1e9)}` }).expect(201)).body;
  const link = (await person.post(`/posts/${post.id}/link`)).body;
  const host = await server.signUp();
  const invite = (await host.post(`/vehicles/${(await host.add('vehicle')).id}/invites`).expect(201)).body;
  return { p: link.url.split('/').at(-1), invites: invite.code };
}

test(
  'no malformed or over-limit request gives a 500, hangs or writes in part',
  { timeout: 120_000 + REQUESTS * 100 },
  async () => {
    const { ctx } = server;
    await loadDemo(ctx);
    const apiUrl = await startCappedServer(server);

    let ids;
    let codes;
    let accessToken;
    async function restock() {
      const data = { role: 'platformModerator', isPremium: true, premiumUntil: null, deletionRequestedAt: null };
      const user = await ctx.db.user.update({ where: { email: DEMO_OWNER }, data });
      ({ accessToken } = await startSession(ctx, user));
      await ctx.db.rateLimit.deleteMany();
      codes = await liveCodes(callerAt(server.url, accessToken));
      const idsOf = (model) =>
        ctx.db[model].findMany({
          select: { id: true },
          take: 30,
          where: model in RECORD_TYPES ? { ownerId: user.id } : {},
        });
      ids = await Promise.all(MODELS_BY_NAME.map(async ([model]) => (await idsOf(model)).map(({ id }) => id)));
    }
    const idsFor = (name) =>
      [ids[MODELS_BY_NAME.findIndex(([, pattern]) => pattern.test(name))]].find((list) => list?.length) ?? [
        randomUUID(),
      ];
    const requestFor = requestMaker(dice, idsFor);

    const { paths } = (await server.signedOut.get('/openapi.json')).body;
    const operations = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, rest]) => ({ ...rest, path, method })),
    );

    // Routes are drawn as from a pack of cards, so that even a short run reaches every one.
    const pack = [];
    const unreached = new Set(operations);
    function nextRequest(isLate) {
      if (!pack.length) pack.push(...operations);
      const [operation] = pack.splice(dice.below(pack.length), 1);
      // Deleting is left mostly to the end, so that the other requests have something to name.
      if (operation.method === 'delete' && !isLate) return nextRequest(isLate);
      unreached.delete(operation);
      const type = Object.keys(SAMPLES).find((name) => RECORD_TYPES[name].path === operation.path);
      const parent = type && RECORD_TYPES[type].links.find(({ cascade }) => cascade)?.field;
      const sample = type && { ...SAMPLES[type](), ...(parent && { [parent]: dice.pick(idsFor(parent)) }) };
      const request = requestFor({ ...operation, sample, code: codes[operation.path.split('/')[1]] });
      if (!type || !request.value || dice.chance(0.5)) return request;
      const changes = [
        change({
          type,
          id: dice.chance(0.5) ? randomUUID() : dice.pick(idsFor(type)),
          set: { ...sample, ...request.value },
        }),
      ];
      return { ...request, address: '/sync', body: JSON.stringify({ cursor: '999999999', changes }) };
    }

    const statuses = {};
    const faults = [];
    for (let count = 0; count < REQUESTS; count += 1) {
      if (count % 100 === 0 || !accessToken) await restock();
      const { method, address, type, body } = nextRequest(
        count >= Math.min(REQUESTS * 0.6, REQUESTS - 2 * operations.length),
      );
      const before = await fingerprint(ctx);
      const headers = { authorization: `Bearer ${accessToken}`, ...(type && { 'content-type': type }) };
      const reply = await fetch(apiUrl + address, {
        method: method.toUpperCase(),
        headers,
        body,
        signal: AbortSignal.timeout(30_000),
      });
      const text = await reply.text();
      statuses[reply.status] = (statuses[reply.status] ?? 0) + 1;

      // 503 is the clear refusal for a provider that is absent, as the mail server and the plate lookup are here.
      const isRefusal = reply.status >= 400 || text.includes('"status":"refused"');
      const isChanged = isRefusal && JSON.stringify(await fingerprint(ctx)) !== JSON.stringify(before);
      if (reply.status === 500 || isChanged)
        faults.push(`${reply.status} ${method} ${address.slice(0, 200)} ${String(body).slice(0, 400)}`);
      if (method === 'delete' && address.startsWith('/me')) accessToken = null;
    }
    console.log({ requests: REQUESTS, routes: operations.length, statuses });
    expect(faults).toEqual([]);
    expect([...unreached]).toEqual([]);
  },
);
