export * from './fills.js';
export * from './kinds.js';
export * from './totals.js';
export * from './tripEstimates.js';
