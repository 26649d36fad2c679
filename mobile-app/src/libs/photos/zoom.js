// A view is `{ scale, x, y }`: how far a photo is enlarged, and how far its centre is from that of its frame.

export const WHOLE = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

export function within(value, least, most) {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** A view moved just enough that no edge of the photo comes away from the frame's. */
export function keptInFrame({ scale, x, y }, frame, photo) {
  'worklet';
  const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const spareX = Math.max(0, (photo.width * shown - frame.width) / 2);
  const spareY = Math.max(0, (photo.height * shown - frame.height) / 2);
  return { scale, x: within(x, -spareX, spareX), y: within(y, -spareY, spareY) };
}

/** A view at another scale, in which what is under the frame's `point` stays under it. */
export function zoomedAt(view, wanted, point, frame) {
  'worklet';
  const scale = within(wanted, 1, MAX_SCALE);
  const x = point.x - frame.width / 2;
  const y = point.y - frame.height / 2;
  return { scale, x: x - ((x - view.x) * scale) / view.scale, y: y - ((y - view.y) * scale) / view.scale };
}
