import { inDrivenOrder, packPoints, unpackPoints } from '@pahiya/core/trips/recording';

const RECORDED_CHUNK = 240;
const CACHED_CHUNK = 5000;

const recordingKey = (tripId) => `trips/recording/${tripId}`;
const wholeKey = (tripId) => `trips/whole/${tripId}`;
const chunksOf = (tripId) => `trips/points/${tripId}/`;
const chunkKey = (tripId, index) => chunksOf(tripId) + String(index).padStart(6, '0');
const tripIdIn = (key) => key.split('/')[2];
const indexIn = (key) => Number(key.split('/')[3]);

const isRecording = ({ tripId, status, segment }) =>
  typeof tripId === 'string' && typeof status === 'string' && Number.isInteger(segment);

/**
 * One account's GPS points on this device, in packed chunks. A trip has a `recording` until its record is finished,
 * and is marked `whole` once all its points are here.
 */
export function trackStore(storage) {
  // A damaged chunk leaves a gap in the route, as a tunnel would.
  async function readPoints(tripId) {
    const entries = await storage.entries(chunksOf(tripId), (packed) => typeof packed === 'string');
    const chunks = entries.sort(([a], [b]) => (a < b ? -1 : 1));
    return inDrivenOrder(chunks.flatMap(([, packed]) => unpackPoints(packed) ?? []));
  }

  /** A recording that is damaged comes back paused, so that its owner can go on with it or end it. */
  async function recordings() {
    const found = [];
    for (const key of await storage.keys(recordingKey(''))) {
      const tripId = tripIdIn(key);
      const recording = await storage.read(key, isRecording);
      if (recording) found.push(recording);
      else if ((await storage.keys(key)).length) {
        const segment = (await readPoints(tripId)).at(-1)?.segment ?? 0;
        found.push({ tripId, segment, status: 'paused', earlierSeconds: 0 });
      }
    }
    return found;
  }

  const markWhole = (tripId) => storage.write(wholeKey(tripId), Date.now());

  return {
    markWhole,
    recordings,
    putRecording: (recording) => storage.write(recordingKey(recording.tripId), recording),
    removeRecording: (tripId) => storage.remove([recordingKey(tripId)]),
    points: readPoints,
    isWhole: async (tripId) => (await storage.keys(wholeKey(tripId))).length > 0,
    tripIds: async () => [...new Set((await storage.keys('trips/')).map(tripIdIn))],

    /** The trips that are whole, the last one stored first. */
    async wholeTripIds() {
      const storedAt = new Map(await storage.entries(wholeKey(''), Number.isFinite));
      const keys = await storage.keys(wholeKey(''));
      return keys.sort((a, b) => (storedAt.get(b) ?? 0) - (storedAt.get(a) ?? 0)).map(tripIdIn);
    },

    /** Gives a trip's `stored` points and `append(queue)`, which takes points off the queue only as they are written. */
    async openTrack(tripId) {
      const stored = await readPoints(tripId);
      let index = Math.max(-1, ...(await storage.keys(chunksOf(tripId))).map(indexIn)) + 1;
      let newest = [];
      async function append(queue) {
        while (queue.length) {
          if (newest.length === RECORDED_CHUNK) {
            index += 1;
            newest = [];
          }
          const taken = queue.slice(0, RECORDED_CHUNK - newest.length);
          await storage.write(chunkKey(tripId, index), packPoints([...newest, ...taken]));
          newest.push(...queue.splice(0, taken.length));
        }
      }
      return { stored, append };
    },

    async cache(tripId, points) {
      await storage.clear(chunksOf(tripId));
      for (let from = 0; from < points.length; from += CACHED_CHUNK) {
        await storage.write(chunkKey(tripId, from / CACHED_CHUNK), packPoints(points.slice(from, from + CACHED_CHUNK)));
      }
      await markWhole(tripId);
    },

    /** The marks go first, so that a kill leaves no part of a track taken for the whole. */
    async remove(tripId) {
      await storage.remove([wholeKey(tripId), recordingKey(tripId)]);
      await storage.clear(chunksOf(tripId));
    },
  };
}
