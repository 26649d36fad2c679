import { defineTask } from 'expo-task-manager';
import '../../src/services/location';

const [[, runTask]] = defineTask.mock.calls;

export const nativeFix = ({ lat, lng, ts, accuracyM }) => ({
  timestamp: ts,
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
});

/** Runs the background task as the system does, with one batch of fixes. */
export const deliver = (points) => runTask({ data: { locations: points.map(nativeFix) }, error: null });

export const deliverError = () => runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
