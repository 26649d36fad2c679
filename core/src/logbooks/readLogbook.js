import { readRows } from '../sheets/index.js';
import readDrivvo from './formats/drivvo.js';
import readFuelio from './formats/fuelio.js';
import readFuelly from './formats/fuelly.js';
import readPahiya from './formats/pahiya.js';
import { createInterview } from './interview.js';
import { logbookOf } from './logbook.js';
import readSpreadsheet from './spreadsheet/readSpreadsheet.js';

const readAppExport = (rows) => readDrivvo(rows) ?? readFuelio(rows) ?? readFuelly(rows) ?? readPahiya(rows);

/**
 * Reads a Fuelio, Drivvo, Fuelly or Pahiya export, a statement or someone's own spreadsheet.
 * @param {string} text CSV.
 * @param {object} [answers] By the id of a question or a column. `format: 'spreadsheet'` reads an app's export by its
 * titles, so that its columns can be changed.
 * @param {{ name?: string, currency?: string }} [sheet] What a workbook says of the sheet besides its cells.
 * @returns {import('./logbook.js').Logbook}
 */
export function readLogbook(text, answers, { name, currency } = {}) {
  const interview = createInterview(answers);
  const { rows, separator, problem } = readRows(text);
  if (problem) return logbookOf({ problem });
  const file = (answers?.format !== 'spreadsheet' && readAppExport(rows)) || readSpreadsheet(rows, interview, name);
  return logbookOf({ ...file, separator, currency }, interview);
}
