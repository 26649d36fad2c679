export * from './cost.js';
export * from './kinds.js';
