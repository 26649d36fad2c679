import { findTable, overflowTest, valuesOf } from '../../sheets/index.js';
import { categoryNamedIn } from '../kinds.js';
import { isYes, joinNotes } from '../words.js';

const COLUMNS = {
  fillDate: ['fuelup_date'],
  serviceDate: ['service_date'],
  serviceType: ['service_type'],
  jobs: ['sub_service_types'],
  vehicle: ['car_name'],
  odometer: ['odometer'],
  miles: ['miles', 'mpg'],
  km: ['km', 'kms', 'kilometers', 'km/l', 'l/100km'],
  gallons: ['gallons'],
  litres: ['litres', 'liters'],
  price: ['price'],
  partial: ['partial_fuelup'],
  missed: ['missed_fuelup'],
  note: ['notes'],
  brand: ['brand'],
};

const fillOf = ({ fillDate, price, gallons, litres, partial, missed, note, brand }) => ({
  date: fillDate,
  kind: 'fuel',
  unitPrice: price,
  quantity: litres || gallons,
  volumeUnit: litres ? 'litre' : 'gallon',
  fullTank: !isYes(partial),
  missedFill: isYes(missed),
  note: joinNotes([note, brand]),
});

function serviceOf({ serviceDate, serviceType, jobs, price, note }) {
  const names = jobs.split(',').map((job) => job.replace(/_/g, ' ').trim());
  const named = new Set(names.map(categoryNamedIn));
  const usual = /^expense/i.test(serviceType) ? 'other' : 'service';
  return {
    date: serviceDate,
    amount: price,
    note,
    label: joinNotes(names, ', '),
    kind: /^bought/i.test(serviceType) ? 'purchase' : (named.size === 1 && [...named][0]) || usual,
    reason: /^(sold|note)/i.test(serviceType) && 'notSpending',
  };
}

export default function readFuelly(rows) {
  const table = findTable(rows, COLUMNS);
  const has = (field) => field in table.positions;
  const isFills = has('fillDate') && has('price');
  if (!isFills && !(has('serviceDate') && has('jobs'))) return null;

  // A file of services does not say which unit its odometer is in.
  const distanceUnit = has('miles') === has('km') ? undefined : has('miles') ? 'mile' : 'km';
  const overflows = overflowTest(table);
  const drafts = table.body.map((row) => {
    const values = valuesOf(row, table.positions, Object.keys(COLUMNS));
    const { vehicle, odometer } = values;
    const own = overflows(row) ? { reason: 'extraCells' } : isFills ? fillOf(values) : serviceOf(values);
    return { row, vehicle, odometer, distanceUnit, ...own };
  });
  return { format: 'fuelly', drafts };
}
