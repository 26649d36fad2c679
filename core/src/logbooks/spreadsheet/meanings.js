import { ROW_KINDS } from '../kinds.js';

/** The meanings of columns that each hold the amounts of one kind, such as a column named "Toll". */
export const KIND_AMOUNTS = Object.fromEntries(
  ROW_KINDS.filter((kind) => kind !== 'reading').map((kind) => [`${kind}Amount`, kind]),
);

export const amountsOfKind = (kind) => Object.keys(KIND_AMOUNTS).find((meaning) => KIND_AMOUNTS[meaning] === kind);

const FLAGS = ['full', 'partial', 'missed'];

/** What a column may be taken for, by what it holds. */
export const COLUMN_MEANINGS = {
  dates: ['ignore', 'date', 'note'],
  figures: [
    ...['ignore', 'amount', 'quantity', 'unitPrice', 'odometer', 'distance', 'startOdometer', 'economy', 'credit'],
    ...Object.keys(KIND_AMOUNTS),
    ...[...FLAGS, 'date', 'day', 'month', 'year', 'vehicle', 'reference', 'note'],
  ],
  words: [
    ...['ignore', 'label', 'category', 'work', 'note', 'place', 'vehicle', 'fuel', ...FLAGS, 'side', 'status'],
    ...[
      'volumeUnit',
      'distanceUnit',
      'currency',
      'reference',
      'date',
      'month',
      'time',
      'amount',
      'quantity',
      'odometer',
    ],
  ],
};

const LENGTHS = ['km', 'mile'];

/** The units that a meaning comes in. An amount's is the sign that spending has. */
export const COLUMN_UNITS = {
  ...Object.fromEntries(['amount', ...Object.keys(KIND_AMOUNTS)].map((meaning) => [meaning, ['positive', 'negative']])),
  quantity: ['litre', 'kg', 'kwh', 'gallon', 'ukGallon'],
  odometer: LENGTHS,
  distance: LENGTHS,
};
