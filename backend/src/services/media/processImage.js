import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGAPIXELS, PHOTO_SIDES } from '@pahiya/core/photos';
import sharp from 'sharp';
import { invalid, tooLarge } from '../../errors.js';
import { createKeyedQueue } from '../../keyedQueue.js';

// JPEG, PNG and WebP, by their first bytes. Nothing else reaches a decoder.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export const isImage = (head) => SIGNATURES.test(head.toString('hex'));

// No upload is decoded twice, so sharp's cache would only hold memory.
sharp.cache(false);

// Uploads take turns in two buffers, so memory stays level however many arrive.
const freeBuffers = [0, 1].map(() => Buffer.alloc(MAX_PHOTO_BYTES));
const bufferQueue = createKeyedQueue({ atOnce: freeBuffers.length });
const callerQueue = createKeyedQueue({ atOnce: 1 });

const withBuffer = (work) =>
  bufferQueue('all', () => {
    const buffer = freeBuffers.pop();
    return work(buffer).finally(() => freeBuffers.push(buffer));
  });

function refuseDamaged() {
  throw invalid({ file: 'This photo is damaged and cannot be opened' });
}

const asJpeg = (image, side) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });

async function convert(bytes) {
  // Many phone cameras write JPEGs that decode well but draw a warning.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw tooLarge(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  const upright = image.autoOrient().flatten({ background: 'white' });
  const { data: display, info } = await asJpeg(upright, PHOTO_SIDES.display).catch(refuseDamaged);
  const { data: thumb } = await asJpeg(sharp(display), PHOTO_SIDES.thumb);
  return { width: info.width, height: info.height, thumb, display };
}

/** Bytes that are already in memory, as an uploaded file: `read(room)` fills a buffer and gives the part used. */
export const uploadOf = (buffer) => ({ read: async (room) => room.subarray(0, buffer.copy(room)) });

/**
 * Judges an uploaded file by its content, and gives `{ width, height, thumb, display }`: two upright JPEGs with no
 * metadata. Anything else is refused with its cause. One caller has one image in work at a time.
 */
export async function processImage(upload, callerId) {
  if (!isImage(await upload.read(Buffer.alloc(12)))) {
    throw invalid({ file: 'This is not a JPEG, PNG or WebP photo. Save HEIC and other kinds as JPEG first' });
  }
  return callerQueue(callerId, () => withBuffer(async (room) => convert(await upload.read(room))));
}
