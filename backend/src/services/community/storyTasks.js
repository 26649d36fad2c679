// The slow parts of making a story, for a worker thread.
import { randomInt } from 'node:crypto';
import { cutStory, showsZones } from '@pahiya/core/community';
import { unpackPoints } from '@pahiya/core/trips';

const secretRandom = () => randomInt(2 ** 40) / 2 ** 40;

export const cutPackedTracks = ({ tracks, ...source }) =>
  cutStory({ ...source, tracks: tracks.map(({ packed }) => unpackPoints(packed)) }, secretRandom);

export const tripsShowingZones = ({ stories, zones }) =>
  stories.filter((story) => showsZones(story, zones)).map(({ tripId }) => tripId);
