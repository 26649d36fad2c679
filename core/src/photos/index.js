export * from './albums.js';
export * from './sizes/index.js';
