// A stand-in for the location service: at Trip Start it offers a drive that plays back in half a minute.
// A test sets `globalThis.simulatedDrive = { points, seconds }` first, to drive its own points at its own speed.
import { METRES_PER_DEGREE } from '@pahiya/core/trips';
import { choose } from '@pahiya/mobile-app/src/components/dialogs';
import { scopedStorage } from '@pahiya/mobile-app/src/offline/scopedStorage';
import deviceStorage from '@pahiya/mobile-app/src/services/storage';

const TICK_MS = 250;
const STEP_DEGREES = 12.5 / METRES_PER_DEGREE;

/** 20 km of bends at 45 km/h, north-west out of Pune. */
function windingRoad() {
  const points = [{ lat: 18.5308, lng: 73.8475, ts: 0, accuracyM: 5 }];
  for (let second = 1; second <= 1600; second += 1) {
    const { lat, lng } = points.at(-1);
    const heading = -0.5 + 0.9 * Math.sin(second / 130) + 0.4 * Math.sin(second / 37);
    const eastward = (STEP_DEGREES * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180);
    points.push({ lat: lat + STEP_DEGREES * Math.cos(heading), lng: lng + eastward, ts: second * 1000, accuracyM: 5 });
  }
  return points;
}

const askWhetherToSimulate = () =>
  choose({
    title: 'Real GPS or simulated drive?',
    message: 'Only the development app asks this.',
    options: [
      { value: true, label: 'Simulated drive' },
      { value: false, label: 'Real GPS' },
    ],
  });

export function withSimulatedDrive(real) {
  // The drive is `{ beganAt, sent }`. It is stored, so that it goes on after a reload as a real one would.
  const storage = scopedStorage(deviceStorage, 'dev/');
  let listener;
  let run = null;

  async function play({ beganAt, sent }) {
    const thisRun = (run = {});
    const { points = windingRoad(), seconds = 30 } = globalThis.simulatedDrive ?? {};
    const batchSize = Math.ceil((points.length * TICK_MS) / (seconds * 1000));
    for (let from = sent; from < points.length; from += batchSize) {
      await new Promise((resolve) => setTimeout(resolve, TICK_MS));
      if (run !== thisRun) return;
      // Fix times run ahead of the clock. The trip itself starts and ends at the taps, so later entries follow it.
      await listener(
        points.slice(from, from + batchSize).map((point) => ({ ...point, ts: beganAt + point.ts - points[0].ts })),
      );
      await storage.write('drive', { beganAt, sent: from + batchSize });
    }
  }

  return {
    ...real,
    async requestAccess() {
      const simulates = await askWhetherToSimulate();
      if (simulates === undefined) return 'undetermined';
      await storage.write('drive', simulates && { beganAt: Date.now(), sent: 0 });
      return simulates ? 'granted' : real.requestAccess();
    },
    listen: (onFixes) => real.listen((listener = onFixes)),
    async start(notice) {
      const drive = await storage.read('drive');
      return drive ? void play(drive) : real.start(notice);
    },
    stop() {
      run = null;
      return real.stop();
    },
    locate: async () => ((await storage.read('drive')) ? null : real.locate()),
  };
}
