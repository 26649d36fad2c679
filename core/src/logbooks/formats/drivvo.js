// Drivvo translates its headers and repeats their names, so columns go by position.
import { readCellFuel } from '../../sheets/index.js';
import { categoryNamedIn } from '../kinds.js';
import { distanceUnitIn, isYes, joinNotes, volumeUnitIn } from '../words.js';
import { sectionsOf } from './sections.js';

// Each of up to three fuels has five cells: name, price, total, volume and whether the tank was filled.
const FUEL_STARTS = [2, 7, 12];
const NOTES = /^(not[ae]s?|noti[zt]|observa|anota|примечан|заметк|नोट|टिप्पण)/i;
const STATION = /station|posto|gasolinera|tankstelle|азс|पंप|स्टेशन/i;
const VEHICLE = /^(vehicle|veh?[ií]culo|véhicule|veicolo|fahrzeug|वाहन)/i;

/** Where a table's later columns are. Newer files push the notes along, as far as `lastNotes`, and name the vehicle. */
function laterColumns({ cells }, lastNotes, lastVehicle) {
  const named = (words) => cells.findIndex((cell, position) => position > 3 && words.test(cell));
  const namedOr = (words, position) => (named(words) < 0 ? position : named(words));
  return {
    note: namedOr(NOTES, Math.min(lastNotes, cells.filter(Boolean).length - 1)),
    vehicle: namedOr(VEHICLE, lastVehicle),
    station: named(STATION),
  };
}

function fillsIn({ header, body }) {
  const at = laterColumns(header, 27, 29);
  const starts = FUEL_STARTS.filter((start) => header.cells[start + 2]?.startsWith(header.cells[4]));
  return body.flatMap((row) => {
    const fuels = starts.map((start) => row.cells.slice(start, start + 5));
    const isUnused = ([, , total, volume], index) => index > 0 && !/[1-9]/.test(`${total}${volume}`);
    // A fuel that was not bought did not fill the tank, which shows this file's word for "no".
    const no = fuels.filter(isUnused).at(-1)?.[4]?.toLowerCase();
    const bought = fuels.filter((fuel, index) => !isUnused(fuel, index));
    return (bought.length ? bought : [[]]).map(([name = '', unitPrice, amount, quantity, full = '']) => ({
      row,
      unitPrice,
      amount,
      quantity,
      kind: 'fuel',
      fuelType: readCellFuel(name),
      fullTank: isYes(full) || Boolean(no && full && !full.normalize('NFKC').toLowerCase().startsWith(no)),
      volumeUnit: volumeUnitIn(header.cells[3]),
      note: joinNotes([row.cells[at.note], row.cells[at.station]]),
      vehicle: row.cells[at.vehicle],
    }));
  });
}

function expensesIn({ header, body }) {
  const at = laterColumns(header, 8, 11);
  return body.map((row) => {
    const [, , amount, label, place] = row.cells;
    const note = joinNotes([row.cells[at.note], place]);
    return { row, amount, label, note, kind: categoryNamedIn(label) ?? 'other', vehicle: row.cells[at.vehicle] };
  });
}

function servicesIn({ header, body }) {
  const at = laterColumns(header, 7, 10);
  return body.map((row) => {
    const [odometer, time, amount, label, place] = row.cells;
    const vehicle = row.cells[at.vehicle];
    return {
      row,
      amount,
      label,
      place,
      note: row.cells[at.note],
      vehicle,
      kind: 'service',
      visit: [vehicle, time, odometer].join(),
    };
  });
}

const skipped =
  (reason) =>
  ({ body }) =>
    body.map((row) => ({ row, reason }));

const READERS = new Map([
  ['refuelling', fillsIn],
  ['reabastecimiento', fillsIn],
  ['expense', expensesIn],
  ['service', servicesIn],
  ['servicio', servicesIn],
  ['income', skipped('income')],
  ['route', skipped('trip')],
]);

export default function readDrivvo(rows) {
  const sections = sectionsOf(rows).filter(({ name }) => name !== 'vehicle');
  if (!sections.some(({ name }) => READERS.has(name))) return null;
  const drafts = sections.flatMap((section) => {
    const distanceUnit = distanceUnitIn(section.header.cells[0]);
    const read = READERS.get(section.name) ?? skipped('notSpending');
    return read(section).map((draft) => {
      const [odometer, date] = draft.row.cells;
      return { ...draft, odometer, date, distanceUnit };
    });
  });
  return { format: 'drivvo', drafts };
}
