import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatInr } from '@pahiya/core/money';
import {
  findDateOrder,
  findDecimalMark,
  MAX_SHEET_BYTES,
  readCellDay,
  readCellNumber,
  readRows,
  readSheet,
  writeSheet,
} from '@pahiya/core/sheets';

const cellsOf = (text) => readRows(text).rows.map(({ cells }) => cells);

describe('rows', () => {
  test.each([
    ['a BOM and CRLF', '\ufeffname,note\r\nA,"x, y"\r\n'],
    ['old Mac line ends', 'name,note\rA,"x, y"'],
    ['semicolons', 'name;note\nA;x, y'],
    ['tabs', 'name\tnote\nA\tx, y'],
    ['a sep= line', 'sep=|\nname|note\nA|x, y'],
    ['spaces around quotes', 'name , note\nA, "x, y" '],
    ['blank rows', '\nname,note\n,\n  \nA,"x, y"\n,\n'],
  ])('with %s', (_, text) =>
    expect(cellsOf(text)).toEqual([
      ['name', 'note'],
      ['A', 'x, y'],
    ]),
  );

  test('a broken quote spoils no other cell or row', () => {
    expect(cellsOf('"a" 2,"b"\n1,"open\n2,"1,000"')).toEqual([
      ['a 2', 'b'],
      ['1', 'open'],
      ['2', '1,000'],
    ]);
  });

  test('lines are counted as an editor shows them', () => {
    expect(readRows('sep=,\na,b\n"two\nlines",1\n\nc,2').rows.map(({ line }) => line)).toEqual([2, 3, 6]);
  });

  test.each([
    ['tooLarge', 'x'.repeat(MAX_SHEET_BYTES + 1)],
    ['tooManyRows', 'a\n'.repeat(100_001)],
    ['workbook', 'PK\u0003\u0004rest'],
    ['notText', Buffer.from('Date,Amount\n', 'utf16le').toString()],
    ['notText', '%PDF-1.7'],
    ['empty', '\ufeff \n,,\n'],
  ])('a file is refused as %s', (problem, text) => expect(readRows(text)).toEqual({ problem }));
});

describe('a sheet', () => {
  const names = { name: ['Name'], price: ['Price', 'cost'] };

  test('is found under its title, without repeated headers or totals', () => {
    const sheet = readSheet('Parts list,\n COST (₹) ,NAME\n5,Horn\n COST (₹) ,NAME\n1,200,Seat\nTotal,', names);
    expect(sheet.title).toBe('Parts list');
    expect(sheet.rows).toMatchObject([
      { line: 3, values: { name: 'Horn', price: '5' }, overflows: false },
      { line: 5, overflows: true },
    ]);
  });

  test('names a missing column', () => {
    expect(readSheet('Name\nHorn', names, ['name', 'price']).message).toBe('The file needs a column named "Price".');
  });
});

describe('numbers', () => {
  test.each([
    ['1,200', 1200],
    ['₹ 1,00,000.50', 100000.5],
    ['Rs. 500/-', 500],
    ['१२००', 1200],
    ['? 470', 470],
    ['1.2E+03', 1200],
    ['₹105.50/litre', 105.5],
    ['N/A', null],
  ])('%s is %s', (cell, value) => expect(readCellNumber(cell)).toEqual({ value }));

  test('thousands and lakhs are read, but Cr is a credit and L is litres', () => {
    const cells = ['1.5k', '₹2 lakh', '500 Cr', '4L'].map((cell) => readCellNumber(cell));
    expect(cells).toEqual([
      { value: 1500 },
      { value: 200_000 },
      { value: 500, side: 'credit' },
      { value: 4, unit: 'litre' },
    ]);
  });

  test.each(['15,65', 'abc', '2 lakh 50', '500+200', '#REF!'])('%s is refused', (cell) => {
    expect(readCellNumber(cell)).toHaveProperty('problem');
  });

  test('a file decides its own decimal mark, or says that it cannot', () => {
    expect(findDecimalMark(['4,5', '12.400', '470,25'], ';')).toEqual({ mark: 'comma' });
    expect(findDecimalMark(['4.5', '12,400'], ';')).toEqual({ mark: 'point' });
    expect(findDecimalMark(['12,400', '500'], ',')).toEqual({ mark: 'point' });
    expect(findDecimalMark(['12,400', '500'], ';').doubt).toBe('12,400');
    expect(findDecimalMark(['12,400', '15,65'], ',').doubt).toBe('15,65');
    expect(readCellNumber('1.234,5', 'comma')).toEqual({ value: 1234.5 });
  });

  test('any amount that the app shows reads back', () => {
    fc.assert(fc.property(fc.nat(1e9), (paise) => readCellNumber(formatInr(paise / 100)).value === paise / 100));
  });
});

describe('dates', () => {
  test.each(
    '2026-01-05|2026/1/5 23:59|20260105|5.1.26|05-Jan-26|5th January 2026|Mon, Jan 5, 2026 3:04 PM|५ जनवरी २०२६|46027|2026-01-04T19:00:00Z'.split(
      '|',
    ),
  )('%s is 5 January 2026', (cell) => expect(readCellDay(cell)).toBe('2026-01-05'));

  test.each([
    ['मंगलवार, 7 अप्रॆल 2026', '2026-04-07'],
    ['शनि. 4-जुलाइ.-26', '2026-07-04'],
  ])('%s, as LibreOffice writes it in Hindi, is %s', (cell, day) => expect(readCellDay(cell)).toBe(day));

  test.each(['31/02/2026', '5 Jan', '470', 'Total', '5/1/026'])('%s is no day', (cell) =>
    expect(readCellDay(cell)).toBeNull(),
  );

  test('a column decides its own order, or says that it cannot', () => {
    expect(findDateOrder(['01/02/2026', '19/02/2026'])).toEqual({ order: 'dayFirst' });
    expect(findDateOrder(['01/02/2026', '2/19/2026'])).toEqual({ order: 'monthFirst' });
    expect(findDateOrder(['03/03/2026', '01/02/2026']).doubt).toBe('01/02/2026');
    expect(findDateOrder(['19/02/2026', '2/19/2026', '01/02/2026']).doubt).toBe('01/02/2026');
  });
});

describe('writing', () => {
  test('text never starts as a formula, and numbers stay numbers', () => {
    expect(writeSheet([['=1+1', '@home', -5, 'a;=1']])).toBe(`\ufeff"'=1+1","'@home",-5,"a;=1"\r\n`);
  });

  test('any text reads back unchanged', () => {
    const note = fc.string({ unit: fc.constantFrom(...`'"=+-@,;|\t\n a1₹ह`) }).map((text) => text.trim());
    fc.assert(
      fc.property(fc.array(note, { minLength: 1 }), (notes) => {
        const rows = [['Name', 'Note'], ...notes.map((text) => ['row', text])];
        expect(cellsOf(writeSheet(rows))).toEqual(rows);
      }),
    );
  });
});
