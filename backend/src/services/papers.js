import { copyFilePath, isWholePdf, MAX_COPY_BYTES, startsAsPdf } from '@pahiya/core/papers';
import { invalid, notFound } from '../errors.js';
import { createKeyedQueue } from '../keyedQueue.js';
import { copyFiles } from './media/mediaFiles.js';
import { isImage, processImage } from './media/processImage.js';
import { applyChange } from './records/applyChange.js';
import { readableRecord } from './records/read.js';

// A PDF is in memory until the store has it.
const pdfQueue = createKeyedQueue({ atOnce: 4 });

/** A copy whose file this account may read or upload. To everyone else, staff too, there is no such copy. */
const permittedCopy = (db, user, { type, id }) => readableRecord(db, user, type, id);

/** Judges an upload by its content, and runs `store(format, bytes)`. A PDF is never parsed, and stays as it came. */
async function withCheckedFile(upload, user, store) {
  const head = await upload.read(Buffer.alloc(64));
  if (isImage(head)) return store('jpg', (await processImage(upload, user.id)).display);
  if (!startsAsPdf(head)) throw invalid({ file: 'This is not a PDF, or a JPEG, PNG or WebP photo' });
  return pdfQueue('all', async () => {
    const bytes = await upload.read(Buffer.allocUnsafe(MAX_COPY_BYTES));
    if (!isWholePdf(bytes)) throw invalid({ file: 'This PDF is cut short. Download it again' });
    await store('pdf', bytes);
  });
}

/** Gives the copy `{ type, id }` its file, once. */
export async function uploadCopy(ctx, user, copy, upload) {
  const { type, id } = copy;
  const find = (db) => permittedCopy(db, user, copy);
  const known = await find(ctx.db);
  if (known.blobUrl) return known;

  await withCheckedFile(upload, user, (format, bytes) => {
    const ops = [{ type, id, set: {}, serverSet: { format, blobUrl: copyFilePath(type, id) } }];
    return copyFiles.store(ctx, { whole: bytes }, (attach) =>
      applyChange(ctx, known.ownerId, { ops }, { guard: find, alsoWrite: (db) => attach(db, id) }),
    );
  });
  return find(ctx.db);
}

/** The file of the copy `{ type, id }`: its `name`, and a `stream` of its bytes. */
export async function openCopy(ctx, user, copy) {
  const { id, format } = await permittedCopy(ctx.db, user, copy);
  const stream = await copyFiles.open(ctx, id, 'whole');
  if (!stream) throw notFound('That file');
  return { name: `${id}.${format}`, stream };
}
