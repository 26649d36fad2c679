// The one list of languages. To add one, copy a language's folder, translate it and name it here.
export { default as en } from './en/index.js';
export { default as hi } from './hi/index.js';
export { default as ta } from './ta/index.js';
