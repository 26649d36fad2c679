import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { DEV_SETTINGS } from '../../dev/settings.js';
import mediaStore from '../src/adapters/mediaStore.js';
import { readSettings } from '../src/settings.js';

// As much of S3's REST API as the store uses, with its documented error codes.
const objects = new Map();
const s3 = createServer(async (req, res) => {
  const body = await buffer(req);
  const refuse = (status, code) => res.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  if (!/^AWS4-HMAC-SHA256 Credential=pahiya\/\d{8}\/ap-south-1\/s3\//.test(req.headers.authorization)) {
    return refuse(403, 'InvalidAccessKeyId');
  }
  if (!req.url.startsWith('/pictures/')) return refuse(404, 'NoSuchBucket');
  if (req.method === 'GET') return objects.has(req.url) ? res.end(objects.get(req.url)) : refuse(404, 'NoSuchKey');
  if (req.method === 'PUT') objects.set(req.url, body);
  else objects.delete(req.url);
  return res.writeHead(req.method === 'PUT' ? 200 : 204).end();
}).listen(0, '127.0.0.1');
await once(s3, 'listening');

const FOLDER = { MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'pahiya-media-')) };
const S3 = {
  S3_ENDPOINT: `http://127.0.0.1:${s3.address().port}/`,
  S3_BUCKET: 'pictures',
  S3_REGION: 'ap-south-1',
  S3_ACCESS_KEY_ID: 'pahiya',
  S3_SECRET_ACCESS_KEY: 'for-this-test-only',
};

const storeWith = (env) =>
  mediaStore.create(readSettings({ ...DEV_SETTINGS, DATABASE_URL: 'postgres://unused', ...env }));

afterAll(() => {
  s3.close().closeAllConnections();
  return rm(FOLDER.MEDIA_DIR, { recursive: true });
});

test.each([
  ['a folder', FOLDER],
  ['S3', S3],
])('two servers on %s share what they put and remove', async (_, env) => {
  const [one, other, bytes] = [storeWith(env), storeWith(env), randomBytes(200_000)];
  await one.put('photos/ab/one.jpg', bytes);
  expect(bytes.equals(await buffer(await other.get('photos/ab/one.jpg')))).toBe(true);
  await other.remove(['photos/ab/one.jpg', 'photos/cd/never.jpg']);
  expect(await one.get('photos/ab/one.jpg')).toBeNull();
});

test('a wrong bucket or key is a fault, and is not taken for a missing photo', async () => {
  await expect(storeWith({ ...S3, S3_BUCKET: 'other' }).get('one.jpg')).rejects.toThrow('NoSuchBucket');
  await expect(storeWith({ ...S3, S3_ACCESS_KEY_ID: 'x' }).remove(['one.jpg'])).rejects.toThrow('InvalidAccessKeyId');
});

test('half of the S3 settings stops the server, rather than send photos to a folder', () => {
  expect(() => storeWith({ S3_BUCKET: 'pictures' })).toThrow('S3_ENDPOINT is required with S3_BUCKET');
});
