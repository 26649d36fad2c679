import Papa from 'papaparse';
import { LOOKS_LIKE_FORMULA } from './formulaGuard.js';

/** Rows (lists of cells) as CSV lines, in which text can never run as a formula. */
export const sheetLines = (rows) =>
  rows.length ? `${Papa.unparse(rows, { escapeFormulae: LOOKS_LIKE_FORMULA, quotes: hasOtherSeparator })}\r\n` : '';

// Where a spreadsheet splits at semicolons or tabs too, what follows one would start a cell of its own.
const hasOtherSeparator = (cell) => typeof cell === 'string' && /[;\t]/.test(cell);

/** A whole CSV file. Without the byte-order mark, Excel garbles ₹ and Hindi. */
export const writeSheet = (rows) => `\ufeff${sheetLines(rows)}`;
