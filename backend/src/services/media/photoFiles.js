// A PhotoFile row is written before its files and deleted after them, so no crash can leave a file that nothing lists.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@pahiya/core/dates';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { ApiError } from '../../errors.js';

const HOLD_MS = 15 * MINUTE_MS;
const SWEEP_BATCH = 25;

const keyOf = (fileId, size) => `photos/${fileId.slice(0, 2)}/${fileId}-${size}.jpg`;

async function erase({ db, mediaStore }, fileIds) {
  await mediaStore.remove(fileIds.flatMap((id) => PHOTO_SIZES.map((size) => keyOf(id, size))));
  await db.photoFile.deleteMany({ where: { id: { in: fileIds } } });
}

// A store that is full or away fails for every photo, so phones are told to stop sending for a while.
const put = ({ mediaStore, log }, key, bytes) =>
  mediaStore.put(key, bytes).catch((err) => {
    log.error({ err }, 'The media store took no file');
    throw new ApiError(503, 'mediaUnavailable', 'Photos cannot be stored right now. Try again later.', {
      retryAfter: 60,
    });
  });

/** One size of a photo as a stream of JPEG, or null if its bytes have not arrived. The caller checks who may see it. */
export async function openPhotoFile({ db, mediaStore }, photo, size) {
  const file = await db.photoFile.findUnique({ where: { photoId: photo.id } });
  return file && mediaStore.get(keyOf(file.id, size));
}

/**
 * Stores a processed image and runs `commit(attach)`, which calls `attach(db, photoId)` within its transaction.
 * Files that end up attached to nothing are erased.
 */
export async function storePhotoFiles(ctx, image, commit) {
  const id = randomUUID();
  await ctx.db.photoFile.create({ data: { id, heldUntil: new Date(ctx.clock.now().getTime() + HOLD_MS) } });

  async function attach(db, photoId) {
    if (await db.photoFile.count({ where: { photoId } })) return;
    // This fails if the hold ran out and a sweep has taken the files.
    await db.photoFile.update({ where: { id, heldUntil: { not: null } }, data: { photoId, heldUntil: null } });
  }

  try {
    for (const size of PHOTO_SIZES) await put(ctx, keyOf(id, size), image[size]);
    await commit(attach);
  } finally {
    const { photoId } = await ctx.db.photoFile.upsert({ where: { id }, create: { id }, update: { heldUntil: null } });
    if (!photoId) await erase(ctx, [id]);
  }
}

/** Erases the files of deleted photos, and those of uploads that never finished. */
export async function sweepMedia(ctx) {
  const { db, clock } = ctx;
  await db.photoFile.updateMany({
    where: { photoId: null, heldUntil: { lt: clock.now() } },
    data: { heldUntil: null },
  });
  for (;;) {
    const loose = await db.photoFile.findMany({ where: { photoId: null, heldUntil: null }, take: SWEEP_BATCH });
    const fileIds = loose.map(({ id }) => id);
    if (!fileIds.length) return;
    await erase(ctx, fileIds);
  }
}
