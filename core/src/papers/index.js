export * from './copies.js';
export * from './paperOps.js';
export * from './papers.js';
