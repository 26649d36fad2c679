import { findColumns, findTable, readCellDay, valuesOf } from '../../sheets/index.js';
import { categoryNamedIn } from '../kinds.js';
import { distanceUnitIn, hasFigure, isYes, joinNotes, volumeUnitIn } from '../words.js';
import { sectionsOf } from './sections.js';

const COLUMNS = {
  vehicle: {
    distanceUnit: ['DistUnit'],
    dateFormat: ['ImportCSVDateFormat'],
    tank1: ['Tank1Type'],
    tank2: ['Tank2Type'],
    tank2Unit: ['FuelUnitTank2'],
    name: ['Name'],
  },
  log: {
    date: ['Data', 'Date'],
    odometer: [/^odo(km|mi)?$/],
    fuelCode: ['FuelType'],
    quantity: [/^fuel/, 'kg', 'kWh', 'm3', 'gge'],
    full: ['Full'],
    amount: ['Price', 'Price optional', 'Total price'],
    unitPrice: ['VolumePrice'],
    place: [/^city/],
    note: [/^notes/],
    missed: ['Missed'],
    tank: ['TankNumber'],
  },
  costcategories: { id: ['CostTypeID'], name: ['Name'] },
  costs: {
    label: ['CostTitle'],
    date: ['Date', 'Data'],
    odometer: ['Odo'],
    categoryId: ['CostTypeID'],
    note: ['Notes'],
    amount: ['Cost'],
    isTemplate: ['isTemplate'],
    isIncome: ['isIncome'],
    remindKm: ['RemindOdo'],
    remindDate: ['RemindDate'],
  },
};

// The columns by which a table is known when it was kept without its marker.
const TELLTALES = { log: ['date', 'odometer', 'full', 'missed', 'place'], costs: ['label', 'categoryId'] };

// Names are translated, so the built-in categories go by id.
const CATEGORIES = {
  1: 'service',
  2: 'service',
  4: 'other',
  5: 'parking',
  6: 'washing',
  7: 'toll',
  8: 'fine',
  9: 'mod',
  31: 'insurance',
};
const FUELS_BY_HUNDRED = { 1: 'petrol', 2: 'diesel', 3: 'petrol', 4: 'lpg', 5: 'cng', 6: 'electric', 7: 'petrol' };
const VOLUME_UNITS = ['litre', 'gallon', 'ukGallon'];
const DATE_ORDERS = { d: 'dayFirst', m: 'monthFirst' };

const codeOf = (cell) => parseInt(cell, 10);
const fuelOfCode = (cell) => FUELS_BY_HUNDRED[Math.floor(codeOf(cell) / 100)];

function recordsIn({ name, header, body }) {
  const positions = findColumns(header.cells, COLUMNS[name]);
  return body.map((row) => ({ row, ...valuesOf(row, positions, Object.keys(COLUMNS[name])) }));
}

function fillsIn(section, vehicle) {
  const { cells } = section.header;
  const firstUnit = volumeUnitIn(cells[findColumns(cells, COLUMNS.log).quantity]);
  return recordsIn(section).map(({ tank, fuelCode, full, missed, place, note, ...fill }) => {
    // The header names the first tank's unit, whichever tank a row filled.
    const isSecond = codeOf(tank) === 2;
    return {
      ...fill,
      kind: 'fuel',
      fuelType: fuelOfCode(fuelCode) ?? fuelOfCode(isSecond ? vehicle.tank2 : vehicle.tank1),
      // A 2 is a part-fill with an estimate of the tank's level.
      fullTank: isYes(full),
      missedFill: isYes(missed),
      note: joinNotes([note, place]),
      volumeUnit: isSecond && vehicle.tank2Unit ? VOLUME_UNITS[codeOf(vehicle.tank2Unit)] : firstUnit,
    };
  });
}

const costsIn = (section, categoryNames) =>
  recordsIn(section).map(({ categoryId, isTemplate, isIncome, remindKm, remindDate, label, ...cost }) => {
    const name = categoryNames.get(codeOf(categoryId));
    // Fuelio writes a day in 2011 where no reminder is set.
    const reminds = hasFigure(remindKm) || readCellDay(remindDate) > '2012';
    const isOnlyReminder = reminds && !hasFigure(cost.amount) && !hasFigure(cost.odometer);
    return {
      ...cost,
      label: label || name,
      kind: CATEGORIES[codeOf(categoryId)] ?? categoryNamedIn(name) ?? categoryNamedIn(label) ?? 'other',
      usualJob: codeOf(categoryId) === 1 ? 'generalService' : undefined,
      reason: (isYes(isTemplate) && 'template') || (isYes(isIncome) && 'income') || (isOnlyReminder && 'reminder'),
    };
  });

function loneTables(rows) {
  return Object.entries(TELLTALES).flatMap(([name, fields]) => {
    const { header, positions, body } = findTable(rows, COLUMNS[name]);
    const isTrimmedLog = name === 'log' && /^data$/i.test(header.cells[positions.date]) && 'odometer' in positions;
    return isTrimmedLog || fields.every((field) => field in positions) ? [{ name, header, body }] : [];
  });
}

export default function readFuelio(rows) {
  const marked = sectionsOf(rows);
  const sections = marked.some(({ name }) => name === 'log' || name === 'costs') ? marked : loneTables(rows);
  if (!sections.length) return null;

  const categoryNames = new Map();
  let vehicle = {};
  let distanceUnit;
  const drafts = sections.flatMap((section) => {
    const ofVehicle = (own) => own.map((draft) => ({ distanceUnit, vehicle: vehicle.name, ...draft }));
    switch (section.name) {
      case 'vehicle':
        vehicle = recordsIn(section).at(-1) ?? {};
        distanceUnit = codeOf(vehicle.distanceUnit) === 1 ? 'mile' : 'km';
        return [];
      case 'costcategories':
        recordsIn(section).forEach(({ id, name }) => categoryNames.set(codeOf(id), name));
        return [];
      case 'log':
        distanceUnit = distanceUnitIn(section.header.cells.find((cell) => /^odo/i.test(cell))) ?? distanceUnit;
        return ofVehicle(fillsIn(section, vehicle));
      case 'costs':
        return ofVehicle(costsIn(section, categoryNames));
      case 'triplog':
        return ofVehicle(section.body.map((row) => ({ row, reason: 'trip' })));
      default:
        return [];
    }
  });
  return { format: 'fuelio', drafts, dateOrder: DATE_ORDERS[vehicle.dateFormat?.[0]?.toLowerCase()] };
}
