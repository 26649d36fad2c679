export * from './currentPrice.js';
export * from './priceSheet.js';
export * from './rules.js';
