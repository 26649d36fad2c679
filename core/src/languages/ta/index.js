import places from './places.js';

export default { name: 'தமிழ்', places, loadWords: () => import('./words-ta.js') };
