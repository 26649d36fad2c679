import { readCellDay } from '../sheets/index.js';
import { conventionsOf } from './conventions.js';
import { entriesOf, skippedOf } from './entries.js';
import { untickRepeats } from './repeats.js';
import { rowsOf } from './rows.js';
import { remembering } from './samples.js';
import { followTanks } from './tanks.js';

export const EVERY_VEHICLE = '*';

/**
 * @typedef {object} Logbook A file that cannot be read has empty lists and a `problem`.
 * @property {import('./rows.js').Row[]} rows Every row, ticked or not.
 * @property {object[]} expenses Records' fields, oldest first, in rupees, km and litres or kg, each with its `line`.
 * A service's cost is not among them: planImport adds its bill.
 * @property {object[]} maintenance
 * @property {object[]} readings
 * @property {object[]} earnings
 * @property {object[]} purchases
 * @property {{ line: number, reason: string, value: string | null, text: string }[]} skipped
 * @property {import('./interview.js').Question[]} questions What the file leaves open. Until each is answered, the rest
 * is a guess and must not be saved.
 * @property {import('./interview.js').Question[]} asked The answered ones too.
 * @property {string} format
 * @property {{ title: string, columns: import('./spreadsheet/readSpreadsheet.js').UnderstoodColumn[] }[]} tables
 * @property {string[]} unusedColumns
 */

function ofOneVehicle(drafts, ask) {
  const keyOf = remembering((name) =>
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s.*-]/g, ''),
  );
  const options = new Map();
  for (const { vehicle, plate, date = '' } of drafts) {
    const value = vehicle && keyOf(vehicle);
    if (value && !options.has(value) && readCellDay(date)) options.set(value, { value, label: vehicle, plate });
  }
  if (options.size < 2) return drafts;
  const chosen = ask('vehicle', [EVERY_VEHICLE, ...options.values()]);
  if (chosen === EVERY_VEHICLE) return drafts;
  return drafts.flatMap((draft) => {
    const key = keyOf(draft.vehicle ?? '');
    if (!options.has(key)) return { ...draft, reason: draft.reason || 'noVehicle' };
    return key === chosen ? draft : [];
  });
}

/**
 * @param {{ format: string, drafts: import('./rows.js').Draft[] } | { problem: string }} file
 * @returns {Logbook}
 */
export function logbookOf(file, interview) {
  const problem = file.problem ?? (file.drafts.length ? null : 'empty');
  if (problem) return { expenses: [], maintenance: [], skipped: [], questions: [], problem };

  const drafts = ofOneVehicle(file.drafts, interview.ask);
  const rows = rowsOf(drafts, conventionsOf(file, interview), interview.ask);
  if (file.format !== 'pahiya') untickRepeats(rows);
  followTanks(rows.filter(({ reason }) => reason !== 'repeated'));
  const { format, tables = [], unusedColumns = [] } = file;
  return { ...entriesOf(rows), ...interview.results(), rows, skipped: skippedOf(rows), format, tables, unusedColumns };
}
