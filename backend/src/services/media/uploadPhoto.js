import { randomUUID } from 'node:crypto';
import { photoPath } from '@pahiya/core/photos';
import { applyChange } from '../records/applyChange.js';
import { ownRecord } from '../records/read.js';
import { photoFiles } from './mediaFiles.js';
import { processImage } from './processImage.js';

/** Gives the Photo named by `id` its bytes, once; or with no id, makes a Photo from `fields` and the bytes. */
export async function uploadPhoto(ctx, user, upload, { id: knownId, ...fields }) {
  const id = knownId ?? randomUUID();
  const find = (db) => ownRecord(db, user.id, 'photo', id);
  const known = knownId && (await find(ctx.db));
  if (known?.blobUrl) return known;

  const image = await processImage(upload, user.id);
  const set = known ? {} : { ...fields, width: image.width, height: image.height };
  const ops = [{ type: 'photo', id, set, serverSet: { blobUrl: photoPath(id) } }];

  await photoFiles.store(ctx, image, (attach) => {
    const guard = known ? find : undefined;
    return applyChange(ctx, user.id, { ops }, { guard, alsoWrite: (db) => attach(db, id) });
  });
  return find(ctx.db);
}
