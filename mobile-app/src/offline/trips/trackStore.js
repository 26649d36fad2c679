import { packPoints, unpackPoints } from '@pahiya/core/trips';

const RECORDED_CHUNK = 240;
const CACHED_CHUNK = 5000;

const recordingKey = (tripId) => `trips/recording/${tripId}`;
const wholeKey = (tripId) => `trips/whole/${tripId}`;
const chunksOf = (tripId) => `trips/points/${tripId}/`;
const chunkKey = (tripId, index) => chunksOf(tripId) + String(index).padStart(6, '0');
const tripIdIn = (key) => key.split('/')[2];

/**
 * One account's GPS points on this device, in packed chunks. A trip has a `recording` until its record is finished,
 * and is marked `whole` once all its points are here.
 */
export function trackStore(storage) {
  async function readChunks(tripId) {
    const entries = await storage.entries(chunksOf(tripId));
    return entries.sort(([a], [b]) => (a < b ? -1 : 1)).map(([, packed]) => unpackPoints(packed));
  }

  const markWhole = (tripId) => storage.write(wholeKey(tripId), Date.now());

  return {
    markWhole,
    recordings: async () => (await storage.entries(recordingKey(''))).map(([, recording]) => recording),
    putRecording: (recording) => storage.write(recordingKey(recording.tripId), recording),
    removeRecording: (tripId) => storage.remove([recordingKey(tripId)]),
    points: async (tripId) => (await readChunks(tripId)).flat(),
    isWhole: async (tripId) => Boolean(await storage.read(wholeKey(tripId))),
    tripIds: async () => [...new Set((await storage.keys('trips/')).map(tripIdIn))],

    /** The trips that are whole, the last one stored first. */
    wholeTripIds: async () =>
      (await storage.entries(wholeKey(''))).sort((a, b) => b[1] - a[1]).map(([key]) => tripIdIn(key)),

    /** Gives a trip's `stored` points and `append(queue)`, which takes points off the queue only as they are written. */
    async openTrack(tripId) {
      const chunks = await readChunks(tripId);
      let index = chunks.length;
      let newest = [];
      async function append(queue) {
        while (queue.length) {
          if (newest.length === RECORDED_CHUNK) [index, newest] = [index + 1, []];
          const taken = queue.slice(0, RECORDED_CHUNK - newest.length);
          await storage.write(chunkKey(tripId, index), packPoints([...newest, ...taken]));
          newest.push(...queue.splice(0, taken.length));
        }
      }
      return { stored: chunks.flat(), append };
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
