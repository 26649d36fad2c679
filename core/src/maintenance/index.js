export * from './bills.js';
export * from './firstDay.js';
export * from './jobs.js';
export * from './readings.js';
export * from './serviceOps.js';
