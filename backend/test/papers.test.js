import { readdir } from 'node:fs/promises';
import { COPY_LIMITS } from '@pahiya/core/plans';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { change, make } from '../../test/support/ops.js';
import { addPapers, POLICY, uploadCopy } from '../../test/support/papers.js';
import { addPhoto, picture } from '../../test/support/photos.js';
import { unzip } from '../../test/support/unzip.js';
import { useServer } from '../../test/support/useServer.js';
import { sweepMedia } from '../src/services/media/mediaFiles.js';

const server = useServer();

async function ownerWithPapers(account) {
  const owner = await server.signUp(account);
  const { id: vehicleId } = await owner.add('vehicle', { isPublic: true });
  const papers = await addPapers(owner, vehicleId);
  const links = { vehicleId, paperId: papers.paper.id };
  return { owner, vehicleId, links, ...papers };
}

const download = (person, url) => person.get(url).responseType('blob');
const storedCopies = async () =>
  (await readdir(server.env.MEDIA_DIR, { recursive: true })).filter((name) => /^papers.{4}.{36}$/.test(name));

test('a PDF comes back as it went, as a download that can run nothing, and a second upload changes nothing', async () => {
  const { owner, paperCopy } = await ownerWithPapers();
  await uploadCopy(owner, 'paperCopy', paperCopy, Buffer.from('%PDF-1.4 another %%EOF')).expect(201);
  const { body, headers } = await download(owner, paperCopy.blobUrl).expect(200);
  expect(body).toEqual(POLICY);
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('a photo is told by its content, and loses where it was taken', async () => {
  const { owner, links } = await ownerWithPapers();
  const png = await picture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .png()
    .toBuffer();
  const { body } = await uploadCopy(owner, 'paperCopy', await owner.add('paperCopy', links), png).expect(201);
  const stored = await sharp(
    (await download(owner, body.blobUrl).expect('Content-Type', 'image/jpeg')).body,
  ).metadata();
  expect([body.format, stored.format, stored.exif]).toEqual(['jpg', 'jpeg', undefined]);
});

const padded = (length) => Buffer.concat([POLICY], length);

test.each([
  ['a page that hides a PDF', Buffer.from(`<script>alert(1)</script>${POLICY}`), 400, /not a PDF/],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 400, /not a PDF/],
  ['an empty file', Buffer.alloc(0), 400, /not a PDF/],
  ['half a PDF', POLICY.subarray(0, 300), 400, /cut short/],
  ['a byte over 10 MB', padded(10 * 2 ** 20 + 1), 413, /at most 10 MB/],
])('%s is refused with its cause, and the copy still takes a good file', async (_, bytes, status, cause) => {
  const { owner, links } = await ownerWithPapers();
  const copy = await owner.add('paperCopy', links);
  expect((await uploadCopy(owner, 'paperCopy', copy, bytes).expect(status)).body.error.message).toMatch(cause);
  await owner.get(`/paper-copies/${copy.id}/file`).expect(404);
  await uploadCopy(
    owner,
    'paperCopy',
    copy,
    status === 413 ? padded(10 * 2 ** 20) : Buffer.from(`\r\n${POLICY}`),
  ).expect(201);
});

test('no one else gets at a copy, and its owner cannot make a photo of it', async () => {
  const { owner, vehicleId, links, paperCopy, licenceCopy } = await ownerWithPapers();
  const unsent = await owner.add('paperCopy', links);
  for (const other of [await server.signUp(), await server.signUp({ role: 'platformModerator' })]) {
    for (const { id, blobUrl } of [paperCopy, licenceCopy]) {
      for (const url of [blobUrl, `/media/${id}`]) await other.get(url).expect(404);
      const { id: licenceId } = await other.add('licence');
      expect((await other.post('/licence-copies', { id, licenceId, format: 'pdf' })).ok).toBe(false);
    }
    await uploadCopy(other, 'paperCopy', unsent).expect(404);
  }
  const { id } = paperCopy;
  await owner.get(`/media/${id}`).expect(404);
  await owner.patch(`/paper-copies/${id}`, { isShared: true }).expect(400);
  await owner.patch(`/vehicles/${vehicleId}`, { coverPhotoId: id }).expect(404);
  expect((await owner.patch('/me', { avatarPhotoId: id, shareAvatar: true })).ok).toBe(false);
  expect((await owner.post('/posts', { text: 'My RC', photoIds: [id] })).ok).toBe(false);
});

test('copies have a limit of their own, which Premium is not offered for, and leave the photo allowance alone', async () => {
  const { owner, links } = await ownerWithPapers();
  const ops = Array.from({ length: COPY_LIMITS.paperCopy - 1 }, () => make('paperCopy', links));
  while (ops.length) await owner.post('/sync', { cursor: 0, changes: [change(...ops.splice(0, 100))] }).expect(200);
  const { body } = await owner.post('/paper-copies', { ...links, format: 'jpg' }).expect(403);
  expect(body.error.code).toBe('limitReached');
  await addPhoto(owner);
});

test('copies are exported, outlive their reminder, and go with their vehicle, which the licence does not', async () => {
  const before = await storedCopies();
  const { owner, vehicleId, paper, paperCopy, licenceCopy } = await ownerWithPapers({ isPremium: true });
  const { id: reminderId } = await owner.add('reminder', { vehicleId, type: 'insurance', dueDate: '2030-01-14' });
  await owner.patch(`/papers/${paper.id}`, { reminderId }).expect(200);
  const files = await unzip((await download(owner, '/me/export').expect(200)).body);
  expect(files.get(`papers/Swift-insurance-2030-01-14-${paperCopy.id}.pdf`)).toEqual(POLICY);
  expect(files.get(`papers/licence-${licenceCopy.id}.pdf`)).toEqual(POLICY);

  await owner.delete(`/reminders/${reminderId}`).expect(204);
  await owner.get(paperCopy.blobUrl).expect(200);
  await owner.delete(`/vehicles/${vehicleId}`).expect(204);
  await sweepMedia(server.ctx);
  await owner.get(licenceCopy.blobUrl).expect(200);
  expect(await storedCopies()).toHaveLength(before.length + 1);
});
