export * from './distance.js';
export * from './futureMoments.js';
export * from './meters.js';
export * from './odometer.js';
export * from './readings.js';
