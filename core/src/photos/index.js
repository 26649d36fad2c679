export * from './sizes.js';
