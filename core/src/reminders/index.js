export * from './agenda.js';
export * from './intervals.js';
export * from './kinds.js';
export * from './notices.js';
export * from './pace.js';
export * from './papers.js';
export * from './status.js';
