export * from './importTrip.js';
export * from './read.js';
export * from './write.js';
