// An upload's row is written before its files and deleted after them, so no crash can leave a file that nothing lists.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@pahiya/core/dates';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { ApiError } from '../../errors.js';

const HOLD_MS = 15 * MINUTE_MS;
const SWEEP_BATCH = 25;

// A store that is full or away fails for every file, so phones are told to stop sending for a while.
const put = ({ mediaStore, log }, key, bytes) =>
  mediaStore.put(key, bytes).catch((err) => {
    log.error({ err }, 'The media store took no file');
    throw new ApiError(503, 'mediaUnavailable', 'Files cannot be stored right now. Try again later.', {
      retryAfter: 60,
    });
  });

/**
 * One kind of upload in the media store. Each has a row of the Prisma `model`, whose `link` column names its record,
 * and a file for each of `sizes`.
 */
function mediaFiles({ model, link, sizes, keyOf }) {
  async function erase({ db, mediaStore }, fileIds) {
    await mediaStore.remove(fileIds.flatMap((id) => sizes.map((size) => keyOf(id, size))));
    await db[model].deleteMany({ where: { id: { in: fileIds } } });
  }

  return {
    /** A record's file as a stream, or null if its bytes have not arrived. The caller checks who may see it. */
    async open({ db, mediaStore }, recordId, size) {
      const file = await db[model].findUnique({ where: { [link]: recordId } });
      return file && mediaStore.get(keyOf(file.id, size));
    },

    /**
     * Stores the bytes of each size and runs `commit(attach)`, which calls `attach(db, recordId)` within its
     * transaction. Files that end up attached to nothing are erased.
     */
    async store(ctx, bytesBySize, commit) {
      const id = randomUUID();
      await ctx.db[model].create({ data: { id, heldUntil: new Date(ctx.clock.now().getTime() + HOLD_MS) } });

      async function attach(db, recordId) {
        const linked = { [link]: recordId };
        if (await db[model].count({ where: linked })) return;
        // This fails if the hold ran out and a sweep has taken the files.
        await db[model].update({ where: { id, heldUntil: { not: null } }, data: { ...linked, heldUntil: null } });
      }

      try {
        for (const size of sizes) await put(ctx, keyOf(id, size), bytesBySize[size]);
        await commit(attach);
      } finally {
        const row = await ctx.db[model].upsert({ where: { id }, create: { id }, update: { heldUntil: null } });
        if (!row[link]) await erase(ctx, [id]);
      }
    },

    async sweep(ctx) {
      const rows = ctx.db[model];
      await rows.updateMany({ where: { [link]: null, heldUntil: { lt: ctx.clock.now() } }, data: { heldUntil: null } });
      for (;;) {
        const loose = await rows.findMany({ where: { [link]: null, heldUntil: null }, take: SWEEP_BATCH });
        const fileIds = loose.map(({ id }) => id);
        if (!fileIds.length) return;
        await erase(ctx, fileIds);
      }
    },
  };
}

export const photoFiles = mediaFiles({
  model: 'photoFile',
  link: 'photoId',
  sizes: PHOTO_SIZES,
  keyOf: (id, size) => `photos/${id.slice(0, 2)}/${id}-${size}.jpg`,
});

export const copyFiles = mediaFiles({
  model: 'copyFile',
  link: 'copyId',
  sizes: ['whole'],
  keyOf: (id) => `papers/${id.slice(0, 2)}/${id}`,
});

/** Erases the files of deleted photos and copies, and those of uploads that never finished. */
export async function sweepMedia(ctx) {
  await photoFiles.sweep(ctx);
  await copyFiles.sweep(ctx);
}
