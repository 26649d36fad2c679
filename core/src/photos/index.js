export * from './albums.js';
export * from './sizes.js';
