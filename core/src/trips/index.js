export * from './cost.js';
export * from './geometry.js';
export * from './kinds.js';
export * from './meter.js';
export * from './packing.js';
export * from './route.js';
export * from './summary.js';
