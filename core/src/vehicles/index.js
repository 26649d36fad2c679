export * from './garage.js';
export * from './plates.js';
