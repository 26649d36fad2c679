// What sort of table this is, which decides how much a row must say before it is taken for a vehicle's cost.
import { mostly, numberIn, shareOf } from '../samples.js';

const SAMPLE_ROWS = 2000;

/** Beside the names of things bought, a bare "Qty" may count anything. Fuel seldom comes in a few whole litres. */
function countsFuel(column) {
  const quantity = column('quantity');
  if (!quantity) return false;
  const mayCountThings = /^(q\w+|units)$/.test(quantity.words) && ['label', 'category', 'work'].some(column);
  const isCount = (cell) => Number.isInteger(numberIn(cell)) && numberIn(cell) < 5;
  return (
    Boolean(quantity.chosen) ||
    !mayCountThings ||
    ['full', 'partial'].some(column) ||
    shareOf(quantity.cells, isCount) < 0.5
  );
}

/**
 * @param {import('./tables.js').Table} table With its columns' meanings.
 * @param {object[]} rows Each as its cells by meaning.
 * @param {(row: object) => import('../kinds.js').Meaning} meaningOfRow
 * @returns {object} Its `sort` is 'tag' for a FASTag statement, 'ledger' for a household's or a bank's, in which a
 * vehicle's spending is the exception, or else 'logbook'.
 */
export function describeTable({ title, header, columns }, rows, meaningOfRow) {
  const column = (wanted) => columns.find(({ meaning }) => meaning === wanted);
  const sample = rows.slice(0, SAMPLE_ROWS).map((row) => ({ ...row, ...meaningOfRow(row) }));
  const named = sample.filter(({ kind, reason, money }) => kind || reason || money.side === 'credit');
  const headings = `${title} ${header.cells.join(' ')}`;
  const hasBalance = /\bbal(ance)?\b/i.test(headings);
  const shareOfKind = (...kinds) => shareOf(named, ({ kind }) => kinds.includes(kind));
  const hasFuel = countsFuel(column);

  function sort() {
    if (hasFuel || ['odometer', 'distance', 'unitPrice', 'work', 'fuel'].some(column)) return 'logbook';
    const isOfTag =
      /plaza|netc|(fas|\b)tag( ?(id|acc|bal|st|seq|no|tr))/i.test(headings) ||
      mostly(sample, ({ texts }) => /plaza|netc/i.test(texts.join())) ||
      (hasBalance &&
        (/fastag/i.test(title) ||
          (shareOfKind('toll') > 0 && mostly(sample, ({ plate, vehicle }) => plate || vehicle))));
    if (isOfTag) return 'tag';

    const isEarning = ({ kind, money }) => kind === 'earning' && money.side !== 'debit';
    const isOutside = (row) =>
      !isEarning(row) &&
      row.reason !== 'recharge' &&
      (row.reason || row.kind === 'earning' || row.money.side === 'credit');
    const isOfAccount = column('reference') || /narration|withdraw|che?q|account|wallet|merchant|payee/i.test(headings);
    const hasIncome = sample.some((row) => !isEarning(row) && (row.reason === 'income' || row.money.side === 'credit'));
    if (
      !isOfAccount &&
      !hasIncome &&
      mostly(sample, (row) => row.isOfVehicle || isEarning(row) || !(row.texts.length || row.place))
    )
      return 'logbook';
    const namesFewKinds = !mostly(sample, (row) => row.kind && !isOutside(row));
    const isOfBank = hasBalance && isOfAccount;
    return shareOf(named, isOutside) > 0.25 || isOfBank || (isOfAccount && namesFewKinds) ? 'ledger' : 'logbook';
  }

  return {
    sort: sort(),
    countsFuel: hasFuel,
    isOfFills: (hasFuel || Boolean(column('unitPrice') && !column('label'))) && !column('work'),
    isOfServices: shareOfKind('service', 'mod') > 0.5,
    hasFewFills: shareOf(sample, ({ kind }) => kind === 'fuel') < 0.5,
    hasWork: Boolean(column('work')),
    namesMostRows: sample.length < 3 || named.length * 2 >= sample.length,
  };
}
