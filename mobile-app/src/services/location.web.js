import { createStore } from 'zustand/vanilla';
import { fixOf } from './locationFix';

const PRECISE = { enableHighAccuracy: true, maximumAge: 0 };
// A hidden page loses its wake lock, and Safari grants one only within five seconds of a tap.
const RETRY_EVENTS = ['visibilitychange', 'pointerup'];

let listener;
let watchId = null;
let wakeLock;

const position = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

const screenLock = createStore(() => ({ isHeld: false }));

function releaseScreen() {
  RETRY_EVENTS.forEach((name) => document.removeEventListener(name, holdScreen, true));
  wakeLock?.then((lock) => lock?.release());
  wakeLock = undefined;
}

function holdScreen() {
  RETRY_EVENTS.forEach((name) => document.addEventListener(name, holdScreen, true));
  if (wakeLock || document.hidden) return;
  function onLost() {
    if (wakeLock !== request) return;
    wakeLock = undefined;
    screenLock.setState({ isHeld: false });
  }
  const request = navigator.wakeLock?.request('screen').then((lock) => {
    screenLock.setState({ isHeld: true });
    return Object.assign(lock, { onrelease: onLost });
  }, onLost);
  wakeLock = request;
}

async function access() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function stopWatching() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

export default {
  needsOpenPage: true,
  access,
  /** A store of whether the screen `isHeld` on. */
  screenLock,

  async requestAccess() {
    // Taken in the tap itself, since answering the prompt can outlast Safari's five seconds.
    holdScreen();
    if ((await access()) === 'granted') return 'granted';
    // Asking for a position is the only way to prompt. Its timeout starts once the owner has agreed.
    const answer = await position({ maximumAge: Infinity, timeout: 1000 }).then(
      () => 'granted',
      (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
    if (answer === 'denied') releaseScreen();
    return answer;
  },

  listen: (onFixes) => void (listener = onFixes),

  async start() {
    stopWatching();
    watchId = navigator.geolocation.watchPosition((found) => listener([fixOf(found)]), null, PRECISE);
    holdScreen();
  },

  async stop() {
    stopWatching();
    releaseScreen();
  },

  locate: () => position({ ...PRECISE, timeout: 15_000 }).then(fixOf, () => null),

  // A page can open neither the browser's settings nor the phone's.
  openSettings: null,
  openBatterySettings: null,
};
