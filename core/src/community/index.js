export * from './moderation.js';
export * from './privacyZones.js';
export * from './schemas.js';
