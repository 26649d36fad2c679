export * from './categories.js';
export * from './fit.js';
export * from './prices.js';
export * from './schema.js';
export * from './search.js';
export * from './sellers.js';
export * from './traits.js';
export * from './wishes.js';
