import { EXPENSE_CATEGORIES } from '../expenses/index.js';
import { findDateOrder, findDecimalMark, readCellDay, readRows } from '../sheets/index.js';
import { entriesOf } from './entries.js';
import { figuresOf, showsCommaGroups } from './figures.js';
import readDrivvo from './formats/drivvo.js';
import readFuelio from './formats/fuelio.js';
import readFuelly from './formats/fuelly.js';
import readPahiya from './formats/pahiya.js';
import readSpreadsheet from './formats/spreadsheet.js';

const EVERY_VEHICLE = '*';

/** `ask(id, options)` gives the answer, or for now the first option, and notes the question in `asked`. */
function createInterview(answers) {
  const asked = new Map();
  function ask(id, choices, about) {
    if (!asked.has(id)) {
      const options = choices.map((choice) => (typeof choice === 'string' ? { value: choice } : choice));
      asked.set(id, { id, options, ...about, answer: options.find(({ value }) => value === answers?.[id])?.value });
    }
    const { answer, options } = asked.get(id);
    return answer ?? options[0].value;
  }
  return { ask, asked };
}

function ofOneVehicle(drafts, ask) {
  const keyOf = (name) =>
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[\s.*-]/g, '');
  const names = new Map();
  for (const { vehicle, date = '' } of drafts) {
    if (vehicle && !names.has(keyOf(vehicle)) && readCellDay(date)) names.set(keyOf(vehicle), vehicle);
  }
  if (names.size < 2) return drafts;
  const chosen = ask('vehicle', [EVERY_VEHICLE, ...[...names].map(([value, label]) => ({ value, label }))]);
  if (chosen === EVERY_VEHICLE) return drafts;
  return drafts.flatMap((draft) => {
    const key = keyOf(draft.vehicle ?? '');
    if (!names.has(key)) return { ...draft, skip: draft.skip || 'noVehicle' };
    return key === chosen ? draft : [];
  });
}

/** The day order and the decimal mark hold for a whole file, whichever vehicle's rows are wanted. */
function conventionsOf({ drafts, dateOrder }, separator, ask) {
  const wanted = drafts.filter(({ skip }) => !skip);
  const dates = findDateOrder(wanted.map(({ date }) => date ?? ''));
  const numbers = wanted.flatMap(({ amount, unitPrice, quantity, odometer }) => [
    amount,
    unitPrice,
    quantity,
    odometer,
  ]);
  const { mark, doubt } = findDecimalMark(numbers.filter(Boolean), separator);
  const groupsWithCommas = wanted.some(showsCommaGroups);
  const isSettled = !doubt || (groupsWithCommas && /,\d{3}$/.test(doubt));
  const orders = ['dayFirst', 'monthFirst'].map((value) => ({ value, day: readCellDay(dates.doubt ?? '', value) }));
  return {
    order: dates.doubt ? (dateOrder ?? ask('dateOrder', orders, { example: dates.doubt })) : dates.order,
    mark: isSettled ? mark : ask('decimalMark', ['point', 'comma'], { example: doubt }),
    groupsWithCommas,
    askDistanceUnit: () => ask('distanceUnit', ['km', 'mile']),
  };
}

/**
 * Reads a Fuelio, Drivvo, Fuelly or Pahiya export, or someone's own spreadsheet. Gives:
 * - `expenses` and `maintenance`: records' fields, oldest first, in km and litres or kg, each with its `line`.
 *   A service's cost is not among the expenses: planImport adds its bill.
 * - `skipped`: `{ line, reason, value, text }` for each row that is left out.
 * - `questions`: `{ id, options }` for what the file leaves open. Until `answers[id]` holds an option's `value`, the
 *   rest of the result is a guess and must not be saved. `asked` lists the answered ones too.
 * - `format` and `unusedColumns`, or a `problem` with the whole file.
 *
 * Each format gives drafts: a `row` with its cells by meaning (date, amount, unitPrice, quantity, odometer) as text.
 */
export function readLogbook(text, answers) {
  const { ask, asked } = createInterview(answers);
  const sheet = readRows(text);
  const { rows, separator } = sheet;
  const file = sheet.problem
    ? sheet
    : (readDrivvo(rows) ?? readFuelio(rows) ?? readFuelly(rows) ?? readPahiya(rows) ?? readSpreadsheet(rows, ask));
  const problem = file.problem ?? (file.drafts.length ? null : 'empty');
  if (problem) return { expenses: [], maintenance: [], skipped: [], questions: [], problem };

  const drafts = ofOneVehicle(file.drafts, ask);
  const conventions = conventionsOf(file, separator, ask);
  const read = drafts.map((draft) => {
    const figures = figuresOf(draft, conventions);
    const isUnnamed = !draft.category && figures.amountInr;
    return { figures, draft: isUnnamed ? { ...draft, category: ask('category', EXPENSE_CATEGORIES) } : draft };
  });
  return {
    ...entriesOf(read),
    questions: [...asked.values()].filter(({ answer }) => answer === undefined),
    asked: [...asked.values()],
    format: file.format,
    unusedColumns: file.unusedColumns ?? [],
  };
}
