export * from './costPerKm.js';
export { distancesOf } from './distance.js';
export * from './mileage.js';
