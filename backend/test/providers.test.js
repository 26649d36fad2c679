import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DAY_MS } from '@pahiya/core/dates';
import { readRegistration } from '@pahiya/core/vehicles';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { useServer } from '../../test/support/useServer.js';
import { createAdapters } from '../src/adapters/index.js';
import { lookUpPlate } from '../src/services/plateLookup.js';
import { readSettings } from '../src/settings.js';

/** A provider on loopback. It answers with `provider.reply`, `[status, body]`, or never if that is null. */
const provider = { requests: [], reply: null };
const listener = createServer(async (req, res) => {
  provider.requests.push({ url: req.url, headers: req.headers, body: await text(req) });
  const [status, body] = provider.reply ?? [];
  if (status) res.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}).listen(0, '127.0.0.1');
await once(listener, 'listening');
const url = `http://127.0.0.1:${listener.address().port}/call`;

beforeEach(() => void (provider.requests = []));
afterAll(() => listener.close().closeAllConnections());

const asEnv = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
const adaptersFor = (values) =>
  createAdapters(readSettings({ ...DEV_SETTINGS, DATABASE_URL: 'postgres://unused', ...asEnv(values) }));

const [maker, model, fuel, kind] = ['HYUNDAI MOTOR INDIA LTD', 'CRETA 1.5 MPI MT SX', 'PETROL', 'Motor Car(LMV)'];
const CRETA = { type: 'car', make: 'Hyundai', model: 'Creta', variant: 'SX', fuelType: 'petrol' };

const SHAPES = {
  'a flat reply with a status': {
    settings: {
      RC_HEADERS: { 'x-client-id': 'id', 'x-client-secret': 'secret' },
      RC_BODY: { verification_id: '{id}', vehicle_number: '{plate}' },
      RC_FOUND: { status: 'VALID' },
      RC_FIELDS: {
        maker: 'vehicle_manufacturer_name',
        model: 'model',
        fuel: 'type',
        vehicleClass: 'class',
        manufactured: 'vehicle_manufacturing_month_year',
        insurance: 'vehicle_insurance_upto',
        puc: 'pucc_upto',
      },
    },
    found: {
      status: 'VALID',
      owner: 'A PERSON',
      present_address: 'A STREET',
      vehicle_manufacturer_name: maker,
      model,
      type: fuel,
      class: kind,
      vehicle_manufacturing_month_year: '12/2021',
      vehicle_insurance_upto: '2027-12-14',
      pucc_upto: 'NA',
    },
    unknown: [200, { status: 'INVALID' }],
  },
  'a reply under data': {
    settings: {
      RC_HEADERS: { authorization: 'Bearer token' },
      RC_BODY: { id_number: '{plate}' },
      RC_FOUND: { success: true },
      RC_UNKNOWN_STATUS: 422,
      RC_FIELDS: {
        maker: 'data.maker_description',
        model: 'data.maker_model',
        fuel: 'data.fuel_type',
        vehicleClass: 'data.vehicle_category_description',
      },
    },
    found: {
      success: true,
      data: { maker_description: maker, maker_model: model, fuel_type: fuel, vehicle_category_description: kind },
    },
    unknown: [422, { success: false, data: null }],
  },
  'a flat reply with a flag': {
    settings: {
      RC_HEADERS: { authorization: 'Basic dG9rZW4=' },
      RC_BODY: { reg: '{plate}' },
      RC_FOUND: { valid: true },
      RC_FIELDS: {
        maker: 'makerDescription',
        model: 'makerModel',
        fuel: 'fuelType',
        vehicleClass: 'categoryDescription',
      },
    },
    found: { valid: true, makerDescription: maker, makerModel: model, fuelType: fuel, categoryDescription: kind },
    unknown: [200, { valid: false }],
  },
};

test.each(Object.entries(SHAPES))('the registration adapter fits %s', async (_, { settings, found, unknown }) => {
  const { registration } = adaptersFor({ RC_URL: url, ...settings });
  provider.reply = [200, found];
  expect(readRegistration(await registration.lookUp('MH12AB1234'))).toMatchObject(CRETA);
  expect(provider.requests[0].headers).toMatchObject({ ...settings.RC_HEADERS, 'content-type': 'application/json' });
  expect(Object.values(JSON.parse(provider.requests[0].body))).toContain('MH12AB1234');
  provider.reply = unknown;
  expect(await registration.lookUp('MH12AB1234')).toBeNull();
});

describe('POST /vehicles/lookup', () => {
  const [{ settings, found, unknown }] = Object.values(SHAPES);
  const server = useServer({
    real: ['registration', 'sms'],
    env: asEnv({ RC_URL: url, RC_TIMEOUT_MS: 2000, ...settings }),
  });
  const lookUp = (owner, plate = 'mh 12 ab 1234') => owner.post('/vehicles/lookup', { plate });

  test('gives the vehicle and its papers, nothing of its owner, and sends a fresh id each time', async () => {
    const owner = await server.signUp();
    provider.reply = [200, found];
    expect((await lookUp(owner).expect(200)).body).toEqual({
      ...CRETA,
      year: 2021,
      papers: { insurance: '2027-12-14' },
    });
    await lookUp(owner);
    expect(new Set(provider.requests.map(({ body }) => JSON.parse(body).verification_id)).size).toBe(2);
  });

  test.each([
    ['an unknown plate', unknown, 404],
    ['a truck', [200, { ...found, class: 'Goods Carrier' }], 404],
    ['no balance', [422, { message: 'Insufficient balance' }], 503],
    ['a fault', [500, 'Oops'], 503],
    ['a page in place of JSON', [200, '<html>'], 503],
    ['no answer', null, 503],
  ])('%s ends in the fill-manually message', async (_, reply, status) => {
    provider.reply = reply;
    const { body } = await lookUp(await server.signUp()).expect(status);
    expect(body.error.message).toBe("Couldn't fetch details, fill manually");
  });

  test('ten a day, also when sent at once; a malformed plate costs none', async () => {
    const owner = await server.signUp();
    provider.reply = [200, found];
    await lookUp(owner, 'MMA 1234').expect(400);
    const replies = await Promise.all(Array.from({ length: 15 }, () => lookUp(owner)));
    expect([replies.filter(({ status }) => status === 429).length, provider.requests.length]).toEqual([5, 10]);
    server.clock.advance(DAY_MS);
    expect(await lookUpPlate(server.ctx, owner, 'MH12AB1234')).toMatchObject(CRETA);
  });

  test('with no SMS gateway, sign-in is by email only', async () => {
    expect((await server.signedOut.get('/setup')).body.phoneSignIn).toBe(false);
    expect((await server.signedOut.post('/auth/otp', { phone: '9876543210' })).body.error.fields).toHaveProperty(
      'phone',
    );
  });
});

describe('the SMS adapter', () => {
  const SMS = { SMS_URL: url, SMS_TEXT: '{code} is your "code" & more', SMS_SUCCESS_PATTERN: '^success' };
  const SMS_BODY = { to: '{phone},{phone91},{phone10}', message: '{text}', template: '1207161234567890123' };
  const sent = {
    to: '+919876543210,919876543210,9876543210',
    message: '012345 is your "code" & more',
    template: SMS_BODY.template,
  };
  const send = (values) =>
    adaptersFor({ ...SMS, SMS_BODY, ...values }).sms.sendCode({ phone: '+919876543210', code: '012345' });
  const pairsIn = (query) => Object.fromEntries(new URLSearchParams(query));

  test.each([
    [{ SMS_ENCODING: 'json' }, ({ body }) => JSON.parse(body)],
    [{ SMS_ENCODING: 'form' }, ({ body }) => pairsIn(body)],
    [{ SMS_METHOD: 'get' }, (request) => pairsIn(request.url.split('?')[1])],
  ])('fills, then encodes: %o', async (values, read) => {
    provider.reply = [200, 'success | 1234'];
    await send(values);
    expect(read(provider.requests[0])).toEqual(sent);
  });

  test('the notice of a changed contact goes under its own template, and only once its text is set', async () => {
    expect(adaptersFor(SMS).sms.sendNotice).toBeUndefined();
    const notice = { SMS_NOTICE_TEXT: 'It changed', SMS_NOTICE_BODY: { ...SMS_BODY, template: '2' } };
    provider.reply = [200, 'success'];
    await adaptersFor({ ...SMS, SMS_BODY, ...notice }).sms.sendNotice({ phone: '+919876543210' });
    expect(JSON.parse(provider.requests[0].body)).toEqual({ ...sent, message: 'It changed', template: '2' });
  });

  test('a failure with status 200 is a failure, and a timeout is not sent again', async () => {
    provider.reply = [200, 'error | template mismatch'];
    await expect(send()).rejects.toThrow('replyNotMatched');
    provider.reply = null;
    await expect(send({ SMS_TIMEOUT_MS: 1000 })).rejects.toThrow('timeout');
    expect(provider.requests).toHaveLength(2);
  });
});

test('every fault in the settings is named at once', () => {
  const read = () =>
    readSettings({ JWT_SECRET: 'short', RC_URL: url, SMS_BODY: '{"template": 1207161234567890123}', PORT: 'x' });
  for (const name of ['DATABASE_URL', 'JWT_SECRET', 'SMTP_URL', 'MAIL_FROM', 'PORT', 'RC_FIELDS', 'SMS_BODY'])
    expect(read).toThrow(`- ${name} `);
});
