export * from './currentPrice.js';
export * from './rules.js';
