import * as words from './words-en.js';

export default { name: 'English', loadWords: async () => words };
