export * from './costPerKm.js';
export * from './mileage.js';
