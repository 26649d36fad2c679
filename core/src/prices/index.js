export * from './priceSheet.js';
export * from './rules.js';
