export * from './forgetting.js';
export * from './invites.js';
export * from './sameFills.js';
