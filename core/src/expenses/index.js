export * from './charging.js';
export * from './expenseOps.js';
export * from './fills.js';
export * from './kinds.js';
export * from './spending.js';
export * from './topUps.js';
export * from './totals.js';
export * from './tripEstimates.js';
