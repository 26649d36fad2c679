import { fixOf } from './locationFix';

const PRECISE = { enableHighAccuracy: true, maximumAge: 0 };

let listener;
let watchId = null;
let wakeLock;

const position = (options) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options));

function releaseScreen() {
  wakeLock?.then((lock) => lock?.release());
  wakeLock = undefined;
}

// A hidden page loses its lock, so it is taken again on return. A browser that is saving power may refuse it.
function holdScreen() {
  releaseScreen();
  if (!document.hidden) wakeLock = navigator.wakeLock?.request('screen').catch(() => null);
}

async function access() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function stop() {
  if (watchId === null) return;
  navigator.geolocation.clearWatch(watchId);
  watchId = null;
  document.removeEventListener('visibilitychange', holdScreen);
  releaseScreen();
}

export default {
  needsOpenPage: true,
  access,

  async requestAccess() {
    if ((await access()) === 'granted') return 'granted';
    // Asking for a position is the only way to prompt. Its timeout starts once the owner has agreed.
    return position({ maximumAge: Infinity, timeout: 1000 }).then(
      () => 'granted',
      (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    );
  },

  listen: (onFixes) => void (listener = onFixes),

  async start() {
    await stop();
    watchId = navigator.geolocation.watchPosition((found) => listener([fixOf(found)]), null, PRECISE);
    document.addEventListener('visibilitychange', holdScreen);
    holdScreen();
  },
  stop,

  locate: () => position({ ...PRECISE, timeout: 15_000 }).then(fixOf, () => null),

  // A page can open neither the browser's settings nor the phone's.
  openSettings: null,
  openBatterySettings: null,
};
