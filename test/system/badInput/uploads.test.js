import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAMAGE_RUNS, damagedBytes } from '../../support/damage.js';
import { POLICY, uploadCopy } from '../../support/papers.js';
import { accountAt } from '../../support/people.js';
import { picture, upload } from '../../support/photos.js';
import { useServer } from '../../support/useServer.js';
import { startCappedServer } from './cappedServer.js';

// Each takes several requests, so an ordinary run has few.
const numRuns = process.env.DAMAGED_FILES ? DAMAGE_RUNS.numRuns : 40;
const PICTURES = await Promise.all(
  ['jpeg', 'png', 'webp'].map((format) => picture(40, 30).toFormat(format).toBuffer()),
);

const server = useServer();

async function sendPhoto(owner, bytes) {
  const reply = await upload(owner, bytes);
  return { reply, recordPath: reply.ok && `/photos/${reply.body.id}` };
}

async function sendCopy(owner, bytes, licence) {
  const copy = await owner.add('licenceCopy', { licenceId: licence.id });
  return { reply: await uploadCopy(owner, 'licenceCopy', copy, bytes), recordPath: `/licence-copies/${copy.id}` };
}

test.each([
  ['photo', sendPhoto, PICTURES],
  ['PDF or photo of a paper', sendCopy, PICTURES.flatMap((bytes) => [bytes, POLICY])],
])(
  'a damaged %s is refused, or is taken and can be fetched',
  async (_, send, files) => {
    const owner = accountAt(await startCappedServer(server), (await server.signUp()).accessToken);
    const licence = await owner.add('licence');
    const property = fc.asyncProperty(damagedBytes(...files), async (bytes) => {
      await server.ctx.db.rateLimit.deleteMany();
      const { reply, recordPath } = await send(owner, bytes, licence);
      expect([201, 400, 413]).toContain(reply.status);
      if (reply.ok) await owner.get(reply.body.blobUrl).expect(200);
      if (recordPath) await owner.delete(recordPath).expect(204);
    });
    await fc.assert(property, { numRuns });
  },
  60_000 + numRuns * 500,
);
