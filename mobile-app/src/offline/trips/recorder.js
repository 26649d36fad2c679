import {
  EMPTY_METER,
  GAP_SECONDS,
  isLate,
  isPackable,
  packPoints,
  positionOf,
  runSeconds,
  stepMeter,
  unpackPoints,
  withShortTrail,
} from '@pahiya/core/trips/recording';
import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../taskQueue';
import { accountStorage, scopedStorage } from '../scopedStorage';
import { trackStore } from './trackStore';
import { createTripAlarm } from './tripAlarm';

const IDLE = { recording: null, meter: EMPTY_METER, heardAt: 0, interruptedAt: null, isStorageFull: false };

const advanced = (meter, points) => withShortTrail(points.reduce(stepMeter, meter));

/**
 * Records one trip at a time. It needs no screen and no open account. `state` holds whose trip it is (`userId`), the
 * `recording` (its `status` is 'active', 'paused' or, in storage only, 'stopped'), its `meter`, when a fix was last
 * believed (`heardAt`), the last fix's time if the owner came back to find none coming (`interruptedAt`),
 * `isStorageFull`, and the trip that was stopped last (`stoppedTripId`).
 */
export function createRecorder({ storage, location, notifications }) {
  const alarm = createTripAlarm(notifications);
  const device = scopedStorage(storage, 'recorder/');
  const state = createStore(() => ({ ...IDLE, userId: null }));
  const enqueue = createTaskQueue();
  const queued = (work) => (input) => enqueue(() => work(input));
  const current = () => state.getState().recording;
  const storeOf = (userId = state.getState().userId) => trackStore(accountStorage(storage, userId));
  const arrived = [];
  let unwritten = [];
  let append;
  let hasLateFixes = false;

  // If this fails, the next batch finds no trip and tries again.
  const stopFixes = () => Promise.all([location.stop().catch(() => {}), alarm.cancel()]);

  async function startFixes(notice) {
    await location.start(notice);
    await alarm.arm(notice);
  }

  async function load(userId) {
    const recording = (await storeOf(userId).recordings()).find(({ status }) => status !== 'stopped') ?? null;
    const track = recording && (await storeOf(userId).openTrack(recording.tripId));
    if (recording?.tripId !== current()?.tripId) unwritten = [];
    append = track?.append;
    const meter = advanced(EMPTY_METER, (track?.stored ?? []).concat(unwritten));
    state.setState({ userId, recording, meter, heardAt: Date.now(), isStorageFull: unwritten.length > 0 });
  }

  function measure(fixes) {
    const { recording, meter: before } = state.getState();
    const given = fixes.filter(isPackable).map((fix) => ({ ...fix, segment: recording.segment }));
    // Measured as they will be read back, so that the live figures and the final ones agree.
    const points = unpackPoints(packPoints(given));
    const meter = advanced(before, points);
    hasLateFixes ||= points.some((point, index) => isLate(point, points[index - 1] ?? positionOf(before)));
    unwritten = unwritten.concat(points);
    state.setState({ meter, ...(positionOf(meter) !== positionOf(before) && { heardAt: Date.now() }) });
  }

  async function takeArrived() {
    const owner = !state.getState().userId && (await device.read('userId'));
    if (owner) await load(owner);
    const fixes = arrived.splice(0).flat();
    if (current()?.status !== 'active') return stopFixes();
    measure(fixes);
    await append(unwritten);
    if (hasLateFixes) await measureAgain();
    return alarm.postpone(state.getState().meter);
  }

  /** The meter only goes forward, so a late fix counts once the stored points are read back in order. */
  async function measureAgain() {
    state.setState({ meter: advanced(EMPTY_METER, await storeOf().points(current().tripId)) });
    hasLateFixes = false;
  }

  // What cannot be read or written now stays in memory, and is tried again with the next batch.
  location.listen(
    queued(async (fixes) => {
      arrived.push(fixes);
      const isStorageFull = await takeArrived().then(
        () => false,
        () => true,
      );
      state.setState({ isStorageFull });
    }),
  );

  async function saveRecording(recording) {
    await storeOf().putRecording(recording);
    state.setState(
      recording.status === 'stopped'
        ? { ...IDLE, stoppedTripId: recording.tripId }
        : { recording, heardAt: Date.now(), interruptedAt: null },
    );
  }

  async function run(recording, notice) {
    await startFixes(notice).catch((cause) => {
      throw Object.assign(new Error('Location updates did not start'), { code: 'noLocation', cause });
    });
    await saveRecording({ ...recording, status: 'active', resumedAt: Date.now() }).catch(async (error) => {
      await stopFixes();
      throw error;
    });
  }

  async function halt(changes) {
    const { recording, meter } = state.getState();
    if (!recording) return;
    await append(unwritten);
    await saveRecording({ ...recording, earlierSeconds: runSeconds(recording, meter, Date.now()), ...changes });
    await stopFixes();
  }

  const pause = () => halt({ status: 'paused' });

  async function open(userId) {
    // A trip goes on when its owner's sign-in expires, but not once someone else has the phone.
    if (userId !== state.getState().userId) {
      const owner = await device.read('userId');
      if (owner && owner !== userId) await load(owner).then(pause);
    }
    await load(userId);
  }

  return {
    state,

    /** Reads an account's unfinished trip, if it has one. */
    open: queued(open),

    /** Asks for fixes afresh if a trip is being recorded. `notice` has the words for its notifications. */
    revive: queued(async (notice) => current()?.status === 'active' && startFixes(notice)),

    /** For when the owner comes back to the app: notes whether fixes had stopped meanwhile. */
    noteInterruption: queued(() => {
      const { recording, meter } = state.getState();
      const lastTs = positionOf(meter)?.ts;
      const isInterrupted =
        recording?.status === 'active' && Date.now() - Math.max(lastTs, recording.resumedAt) > GAP_SECONDS * 1000;
      if (isInterrupted) state.setState({ interruptedAt: lastTs });
    }),

    dismissInterruption: () => state.setState({ interruptedAt: null }),

    isFirstTrip: async () => !(await device.read('userId')),

    start: queued(async ({ userId, tripId, notice }) => {
      await open(userId);
      if (current()) throw Object.assign(new Error('A trip is already being recorded'), { code: 'tripActive' });
      await device.write('userId', userId);
      ({ append } = await storeOf().openTrack(tripId));
      await run({ tripId, segment: 0, earlierSeconds: 0 }, notice);
    }),

    pause: queued(pause),

    resume: queued(async (notice) => {
      if (current()?.status === 'paused') await run({ ...current(), segment: current().segment + 1 }, notice);
    }),

    /**
     * Leaves a stopped recording in storage, from which the trip's record is finished: see tripKeeper.js.
     * With `untilTs`, the trip ends at the fix of that time.
     */
    stop: queued(({ keepShort, untilTs }) =>
      halt({ status: 'stopped', stoppedAt: untilTs ?? Date.now(), keepShort, untilTs }),
    ),

    /** Lets go of everything, for an account that is being wiped from this device. */
    forget: queued(async () => {
      unwritten = [];
      state.setState({ ...IDLE, userId: null });
      await stopFixes();
      await device.remove(['userId']);
    }),
  };
}
