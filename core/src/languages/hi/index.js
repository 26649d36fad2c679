import places from './places.js';

// The service worker knows a language's download by this file name, words-<code>.js.
export default { name: 'हिन्दी', places, loadWords: () => import('./words-hi.js') };
