// The slow parts of making a story, for a worker thread.
import { randomInt } from 'node:crypto';
import { cutStory, showsZones } from '@pahiya/core/community';
import { pointsWithin, unpackPoints } from '@pahiya/core/trips';

const secretRandom = () => randomInt(2 ** 40) / 2 ** 40;

export function cutPackedTracks({ tracks, ...source }) {
  const points = tracks.map((track) => pointsWithin(unpackPoints(track.packed), track));
  return cutStory({ ...source, tracks: points, isUntimed: tracks.some(({ isUntimed }) => isUntimed) }, secretRandom);
}

export const storiesShowingZones = ({ stories, zones }) =>
  stories.filter((story) => showsZones(story, zones)).map(({ sourceId }) => sourceId);
