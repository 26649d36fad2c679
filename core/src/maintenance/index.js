export * from './jobs.js';
export * from './readings.js';
export * from './serviceOps.js';
