export * from './forgetting.js';
export * from './invites.js';
