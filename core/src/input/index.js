// Readers for what people type. Each gives { value } or { problem }, a key that the app puts into words.
export * from './contact.js';
export * from './numbers.js';
export * from './search.js';
