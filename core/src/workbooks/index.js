// Excel files. The libraries are large, so they are a subject apart from `sheets`.
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { Parser } from 'saxen';
import { otherCurrencyIn, sheetLines } from '../sheets/index.js';

// 1,00,000 rows of a dozen columns unpack to about this.
const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
// A cell takes some 50 bytes of memory even when it is empty, and a row as much as several cells.
const MAX_CELLS = 3_500_000;
const CELLS_PER_ROW = 8;
const WANTED = /^xl\/(_rels\/|worksheets\/)?[^/]+\.xml(\.rels)?$/;
const ADDRESS = /^([A-Z]*)(\d+)$/;

const columnOf = (letters) => [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * The reader makes every row up to a sheet's last, and fills in the whole rectangle up to its furthest value, which one
 * stray cell can make vast. It takes any text for an address, so a damaged one throws here.
 */
function areaOf(xml) {
  let lastRow = 0;
  let letters = '';
  let width = 0;
  let height = 0;
  const parser = new Parser();
  // Broken XML is for the reader to refuse, if it needs that part.
  parser.on('error', () => {});
  parser.on('openTag', (name, attributes) => {
    const tag = name.slice(name.indexOf(':') + 1);
    const address = (tag === 'row' || tag === 'c') && attributes().r;
    if (address) {
      const match = ADDRESS.exec(address);
      if (!match) throw new Error('A row or cell has a damaged address');
      letters = match[1];
      lastRow = Math.max(lastRow, match[2]);
    } else if (tag === 'v' || tag === 'is') {
      width = Math.max(width, columnOf(letters));
      height = lastRow;
    }
  });
  parser.parse(xml);
  return lastRow + height * (width + CELLS_PER_ROW);
}

/** A cell as a CSV would have it, but with no doubt about which number is the day. */
function textOf(cell) {
  if (typeof cell === 'number') return Number(cell.toPrecision(15));
  if (!(cell instanceof Date)) return cell;
  const moment = new Date(Math.round(cell / 1000) * 1000).toJSON() ?? '';
  // A time with no day is stored as one on the day that spreadsheets count from.
  return moment
    .slice(moment < '1905' ? 11 : 0, 19)
    .replace('T00:00:00', '')
    .replace('T', ' ');
}

/** A cell shows its currency through its format, so the number alone would pass for rupees. */
function currencyIn(styles) {
  const formats = (styles.match(/formatCode="[^"]*"/g) ?? []).join().replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ');
  return /₹|\brs|inr/i.test(formats) ? undefined : otherCurrencyIn(formats);
}

/**
 * An .xlsx file's sheets that have anything in them, each as CSV text whose lines are its rows.
 * @param {Uint8Array} bytes
 * @returns {Promise<{ sheets: { name: string, text: string, currency?: string }[] } | { problem: string }>} A problem
 * is a key of SHEET_PROBLEMS.
 */
export async function readWorkbook(bytes) {
  try {
    let unpacked = 0;
    const filter = ({ name, size, originalSize }) =>
      WANTED.test(name) && (unpacked += Math.max(size, originalSize)) <= MAX_UNPACKED_BYTES;
    const parts = unzipSync(bytes, { filter });
    const area = () => Object.values(parts).reduce((sum, part) => sum + areaOf(strFromU8(part)), 0);
    if (unpacked > MAX_UNPACKED_BYTES || area() > MAX_CELLS) return { problem: 'workbookTooLarge' };

    // The reader would inflate a large part in a Worker, which Hermes lacks, so it is given them inflated.
    const read = await readXlsx(zipSync(parts, { level: 0 }));
    const currency = parts['xl/styles.xml'] && currencyIn(strFromU8(parts['xl/styles.xml']));
    const sheets = read
      .filter(({ data }) => data.length)
      .map(({ sheet, data }) => ({ name: sheet, text: sheetLines(data.map((cells) => cells.map(textOf))), currency }));
    return sheets.length ? { sheets } : { problem: 'empty' };
  } catch {
    return { problem: 'workbook' };
  }
}
