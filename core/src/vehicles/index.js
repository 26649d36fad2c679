export * from './garage.js';
export * from './plates.js';
export * from './registration/readRegistration.js';
