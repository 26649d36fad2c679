import { indiaDay } from '@pahiya/core/dates';

const today = () => indiaDay(new Date());

/** The least that makes each record valid, apart from the id of what it belongs to. */
export const SAMPLES = {
  vehicle: () => ({ type: 'car', make: 'Maruti Suzuki', model: 'Swift', fuelType: 'petrol' }),
  trip: () => ({ status: 'completed', distanceKm: 20 }),
  tour: () => ({ title: 'Konkan coast' }),
  tripBill: () => ({ category: 'stay', amountInr: 2200 }),
  reading: () => ({ odometerKm: 1000 }),
  savedPlace: () => ({ category: 'restaurant', name: 'Highway dhaba', lat: 18.75, lng: 73.4 }),
  maintenanceEvent: () => ({ type: 'oilChange', date: today() }),
  reminder: () => ({ type: 'oilChange', dueOdometerKm: 10_000 }),
  expense: () => ({ category: 'toll', amountInr: 100, date: today() }),
  freeCharge: () => ({ quantity: 10, date: today() }),
  ownership: () => ({ earns: true }),
  earning: () => ({ amountInr: 120, date: today() }),
  fixedPayment: () => ({ category: 'rent', amountInr: 350, date: today() }),
  repeatingCost: () => ({ category: 'emi', amountInr: 9500, every: 'month', startsOn: today() }),
  paymentChange: () => ({ kind: 'skip', date: today() }),
  buildEntry: () => ({ title: 'New seat covers', date: today() }),
  paper: () => ({ type: 'insurance' }),
  paperCopy: () => ({ format: 'pdf' }),
  licence: () => ({}),
  licenceCopy: () => ({ format: 'pdf' }),
  album: () => ({ name: 'Rides' }),
  photo: () => ({ width: 400, height: 300 }),
};
