import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readLogbook } from '@pahiya/core/logbooks';
import { SHEET_PROBLEMS } from '@pahiya/core/sheets';
import { readWorkbook } from '@pahiya/core/workbooks';
import { DAMAGE_RUNS, damaged, damagedBytes } from '../../test/support/damage.js';
import { importFile } from '../../test/support/imports.js';

// Saved by LibreOffice Calc, with formulas and with dates that could be read either way round.
const WORKBOOK = importFile('two-sheets.xlsx');
const SHEET = 'xl/worksheets/sheet1.xml';

function changed(name, change) {
  const parts = unzipSync(WORKBOOK);
  return zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 });
}

const withRow = (row) => changed(SHEET, (xml) => xml.replace('</sheetData>', `${row}$&`));

test('each sheet with anything in it is a logbook, whose dates need no question', async () => {
  const { sheets } = await readWorkbook(WORKBOOK);
  expect(sheets.map((sheet) => readLogbook(sheet.text, {}, sheet))).toMatchObject([
    { expenses: [{ line: 4, date: '2026-02-01', amountInr: 2082, note: 'दफ़्तर' }, { amountInr: 3123 }], questions: [] },
    { expenses: [{ category: 'toll', date: '2026-03-04', amountInr: 85 }], questions: [] },
  ]);
});

test('a currency that only the format shows is asked about', async () => {
  const inEuros = changed('xl/styles.xml', (xml) => xml.replace('"General"', '"[$€-407] 0.00"'));
  const [sheet] = (await readWorkbook(inEuros)).sheets;
  expect(readLogbook(sheet.text, {}, sheet).questions[0]).toMatchObject({ id: 'currency', currency: '€' });
});

test.each([
  ['workbook', () => WORKBOOK.subarray(0, 900)],
  ['workbook', () => zipSync({ 'expenses.csv': strToU8('Date') })],
  ['workbookTooLarge', () => changed(SHEET, (xml) => xml + ' '.repeat(65 * 2 ** 20))],
])('a file is refused as %s', async (problem, bytes) => expect(await readWorkbook(bytes())).toEqual({ problem }));

test.each([
  ['<row r="99999"><c r="XFD99999"><v>1</v></c></row>', 'workbookTooLarge'],
  ["<row r='99999'><c r='XFD99'><v>1</v></c></row>", 'workbookTooLarge'],
  ['<row r="1048576"><c r="A1048576"><v>1</v></c></row>', 'workbookTooLarge'],
  ['<row r="9999999"/>', 'workbookTooLarge'],
  ['<row><c r="A9999999999"/></row>', 'workbookTooLarge'],
  ['<row r="1e99"/>', 'workbook'],
  ['<row r="99"><c r="xxxxxxxxA99"><v>1</v></c></row>', 'workbook'],
])('%s, which would fill the memory, is refused as %s', async (row, problem) => {
  expect(await readWorkbook(withRow(row))).toEqual({ problem });
});

test("formatting in a sheet's last cell changes nothing", async () => {
  const formatted = withRow('<row r="1048576"><c r="XFD1048576" s="1"/></row>');
  expect(await readWorkbook(formatted)).toEqual(await readWorkbook(WORKBOOK));
});

test('a workbook with a damaged zip or part is refused with a reason, or gives sound entries', async () => {
  const withDamagedPart = [SHEET, 'xl/workbook.xml', 'xl/styles.xml', 'xl/sharedStrings.xml'].map((name) =>
    damaged(strFromU8(unzipSync(WORKBOOK)[name])).map((xml) => changed(name, () => xml)),
  );
  await fc.assert(
    fc.asyncProperty(fc.oneof(damagedBytes(WORKBOOK), ...withDamagedPart), async (bytes) => {
      const { sheets, problem } = await readWorkbook(bytes);
      if (!sheets) return problem in SHEET_PROBLEMS;
      return sheets
        .flatMap((sheet) => readLogbook(sheet.text, {}, sheet).expenses)
        .every(({ amountInr, date }) => amountInr > 0 && Date.parse(date) > 0);
    }),
    DAMAGE_RUNS,
  );
});
