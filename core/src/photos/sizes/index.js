// A subpath of its own, since the photo picker loads before sign-in and the rest of this subject needs the records.
export const MAX_PHOTO_MB = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 2 ** 20;
export const MAX_PHOTO_MEGAPIXELS = 50;

/** The longest side, in pixels, of each size that a photo is kept in. */
export const PHOTO_SIDES = { thumb: 480, display: 1920 };
export const PHOTO_SIZES = Object.keys(PHOTO_SIDES);

export const photoPath = (id) => `/media/${id}`;

/** A picture's size once neither side is longer than `side`. It is never enlarged. */
export function shrunkTo({ width, height }, side) {
  const scale = Math.min(1, side / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
