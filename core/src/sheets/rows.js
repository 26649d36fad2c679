import Papa from 'papaparse';
import { withoutFormulaGuard } from './formulaGuard.js';

export const MAX_SHEET_BYTES = 10 * 1024 * 1024;
const MAX_ROWS = 100_000;
export const ROWS_ABOVE_HEADER = 30;
// Blank lines count too, up to a few more than a spreadsheet can hold.
const MAX_LINES = 1_100_000;
const MAX_COLUMNS = 200;
const SEPARATORS = [',', ';', '\t', '|'];
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001a]/g;

/** What staff and the API are told of each `problem` with a whole file. The app has its own words. */
export const SHEET_PROBLEMS = {
  tooLarge: 'The file is over 10 MB. Split it into smaller files.',
  tooManyRows: 'The file has over 1,00,000 rows. Split it into smaller files.',
  workbook: 'This is an Excel workbook or a ZIP that cannot be opened here. Save the sheet as "CSV UTF-8".',
  workbookTooLarge: 'The workbook is too large to open. Copy the rows that you need into a new one.',
  notText: 'This is not a CSV file in UTF-8. Save the sheet as "CSV UTF-8" and choose that file.',
  empty: 'The file has no rows.',
};

function fileProblem(text) {
  if (text.startsWith('PK\u0003\u0004')) return 'workbook';
  if (text.length > MAX_SHEET_BYTES) return 'tooLarge';
  const start = text.slice(0, 4000);
  const isBinary = (start.match(CONTROL_CHARACTERS)?.length ?? 0) > 2 + start.length / 25;
  return isBinary || start.startsWith('%PDF') ? 'notText' : null;
}

/** The separator that most lines have. A comma between digits may belong to a number, so it is no evidence. */
function guessSeparator(text) {
  const lines = text
    .slice(0, 20_000)
    .replace(/"[^"\n]*"/g, '"')
    .replace(/\d,(?=\d)/g, '')
    .split('\n');
  const scores = SEPARATORS.map((separator) =>
    lines.reduce(
      (score, line) => score + (line.includes(separator) ? 10 + Math.log(line.split(separator).length) : 0),
      0,
    ),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Mends a space before a quote, text after one and a quote left open, any of which would run cells together. */
function mendQuotes(text, separator) {
  const [edge, rest] = [`[\\n${separator}]`, `[^\\n${separator}]*`];
  const closed = `([^"]*(?:""[^"]*){0,4000})" *(?=${edge}|$)`;
  return text.replace(
    new RegExp(`(^|${edge}) *"(?:${closed}|([^"\\n]*"${rest}|${rest}))`, 'g'),
    (_, before, cell, broken) => `${before}"${cell ?? broken.replace(/"/g, '')}"`,
  );
}

const startsWithDigit = (cell) => /^\d/.test(cell);
const isFiller = (cells) => cells.every((cell) => !cell) || cells[0].startsWith('```');

/**
 * A file's rows that are not blank, as `{ rows: [{ line, cells }], separator }` with each cell trimmed.
 * A file that cannot be read gives `{ problem }`, a key of SHEET_PROBLEMS.
 */
export function readRows(fileText) {
  const problem = fileProblem(fileText);
  if (problem) return { problem };

  const text = fileText.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const [hint = '', hinted] = /^"?sep=([,;\t|])[",;\t|]*(?=\n)/i.exec(text) ?? [];
  const body = text.slice(hint.length);
  const separator = hinted ?? guessSeparator(body);

  const rows = [];
  let line = 1;
  const isTooLong = (headRows) => rows.length - headRows > MAX_ROWS || line > MAX_LINES;
  Papa.parse(mendQuotes(body, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data }, parser) {
      const cells = data.slice(0, MAX_COLUMNS).map((cell) => withoutFormulaGuard(cell.trim()));
      if (!isFiller(cells)) rows.push({ line, cells });
      line += data.join('').split('\n').length;
      if (isTooLong(ROWS_ABOVE_HEADER)) parser.abort();
    },
  });
  // The titles and the header, which come before the first figure, do not count.
  const firstFigure = rows.slice(0, ROWS_ABOVE_HEADER + 1).findIndex(({ cells }) => cells.some(startsWithDigit));
  if (isTooLong(Math.max(0, firstFigure))) return { problem: 'tooManyRows' };
  return rows.length ? { rows, separator } : { problem: 'empty' };
}
