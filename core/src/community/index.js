export * from './links.js';
export * from './moderation.js';
export * from './privacyZones.js';
export * from './schemas.js';
export * from './stories.js';
export * from './wordList.js';
