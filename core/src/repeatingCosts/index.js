export * from './ops.js';
export * from './schedule.js';
