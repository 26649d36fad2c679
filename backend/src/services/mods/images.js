import { randomUUID } from 'node:crypto';
import { MAX_MOD_IMAGES } from '@pahiya/core/mods';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { conflict, notFound } from '../../errors.js';
import { processImage } from '../media/processImage.js';
import { changeMod } from './curate.js';

const urlOf = (imageId) => `/mod-images/${imageId}`;
const keyOf = (imageId, size) => `mods/${imageId.slice(0, 2)}/${imageId}-${size}.jpg`;

const eraseFiles = ({ mediaStore }, imageId) => mediaStore.remove(PHOTO_SIZES.map((size) => keyOf(imageId, size)));

function othersThan(imageId, { imageUrls }) {
  if (!imageUrls.includes(urlOf(imageId))) throw notFound('That image');
  return imageUrls.filter((one) => one !== urlOf(imageId));
}

export async function openModImage({ mediaStore }, imageId, size) {
  const stream = await mediaStore.get(keyOf(imageId, size));
  if (!stream) throw notFound('That image');
  return stream;
}

export async function addModImage(ctx, staff, id, { file, reason }) {
  const image = await processImage(file);
  const imageId = randomUUID();
  try {
    for (const size of PHOTO_SIZES) await ctx.mediaStore.put(keyOf(imageId, size), image[size]);
    return await changeMod(ctx, id, { action: 'addModImage', actorId: staff.id, reason }, ({ imageUrls }) => {
      if (imageUrls.length >= MAX_MOD_IMAGES)
        throw conflict('limitReached', `A mod has at most ${MAX_MOD_IMAGES} images.`);
      return { imageUrls: [...imageUrls, urlOf(imageId)] };
    });
  } catch (error) {
    await eraseFiles(ctx, imageId);
    throw error;
  }
}

export const setModCover = (ctx, staff, id, { imageId, reason }) =>
  changeMod(ctx, id, { action: 'setModCover', actorId: staff.id, reason }, (row) => ({
    imageUrls: [urlOf(imageId), ...othersThan(imageId, row)],
  }));

export async function removeModImage(ctx, staff, id, { imageId, reason }) {
  const logged = { action: 'removeModImage', actorId: staff.id, reason };
  await changeMod(ctx, id, logged, (row) => ({ imageUrls: othersThan(imageId, row) }));
  await eraseFiles(ctx, imageId);
}
