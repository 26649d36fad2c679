// Decides what each row of a table is, from its own words and from what sort of table it stands in.
import { categoryNamedIn, meaningOf, tagKindAt } from '../kinds.js';
import { remembering } from '../samples.js';
import { hasFigure } from '../words.js';
import { describeTable } from './tableSort.js';

/** What a row's cells say together. The first that names a kind wins, unless another says that nothing was spent. */
function together(meanings) {
  const found =
    meanings.find(({ reason }) => ['recharge', 'income', 'notSpending'].includes(reason)) ??
    meanings.find(({ kind, isVague }) => kind && !isVague) ??
    meanings.find(({ reason }) => reason) ??
    meanings.find(({ kind }) => kind);
  return { ...found, isOfVehicle: meanings.some(({ isOfVehicle }) => isOfVehicle) };
}

const namesPlaza = ({ texts }) => /toll|plaza/i.test(texts.join());

function ofCredit(cells, { kind, reason }, { sort }) {
  if (kind === 'earning') return { kind };
  const isRecharge = reason === 'recharge' || (sort === 'tag' && reason !== 'income' && !namesPlaza(cells));
  return { kind: 'earning', reason: isRecharge ? 'recharge' : 'income' };
}

function ofTag(cells, { kind, reason }) {
  const { place, texts } = cells;
  const text = texts.join(' ');
  if (reason === 'income') return { kind: 'toll', reason };
  if (/re-?charg|top.?up|\bload|add(ed)? money/i.test(`${text} ${place}`)) return { kind: 'toll', reason: 'recharge' };
  if (!place && /issuance|joining|deposit|tag (cost|fee)|\bgst\b/i.test(text)) return { kind: 'other', isGuess: true };
  if (kind === 'fuel' && !namesPlaza(cells)) return { kind, isGuess: true };
  return { kind: kind === 'parking' ? kind : tagKindAt(place || text.replace(/^.* at /i, '')) };
}

function ofLedger(cells, found, table, meanings) {
  const own = meanings.find(({ kind, isOfVehicle }) => kind && isOfVehicle);
  const outside = meanings.find(({ reason }) => reason)?.reason;
  // A fare in a household's ledger is one that was paid.
  const { kind = 'other', isGuess, isVague } = own ?? (found.kind === 'earning' ? {} : found);
  if (found.reason) return { kind, reason: found.reason };
  // A "Gift" of a toy car is no vehicle's.
  if (!found.isOfVehicle || found.kind === 'earning' || (meanings[0].reason && !own))
    return { kind, reason: outside ?? 'household' };
  // A bank account only ever fills a FASTag.
  if (kind === 'toll' && !namesPlaza(cells) && /tag|netc/i.test(cells.texts.join()))
    return { kind, reason: 'recharge' };
  return { kind, isGuess: !found.kind || isGuess || isVague || Boolean(outside) };
}

function ofLogbook(cells, found, table, [first]) {
  const hasWords = Boolean(cells.category || cells.label);
  if (cells.category && first.kind && !first.isVague && !first.isGuess && !found.reason) return { kind: first.kind };
  // Litres make a row a fill, unless they are litres of engine oil.
  const isFill = table.countsFuel ? hasFigure(cells.quantity) : Boolean(cells.fuel) && !found.kind;
  if (isFill && !cells.work) {
    const isOil = /engine oil|^oil\b|coolant|adblue|fluid/i.test(cells.label);
    return isOil ? { kind: 'service' } : { kind: 'fuel', isGuess: hasWords && found.kind === 'service' };
  }
  if (cells.work && (!found.kind || found.isGuess || found.isVague)) return { kind: 'service' };
  if (found.reason && (hasWords || !table.isOfFills)) return { kind: 'other', reason: found.reason };
  if (found.mayBePart && hasWords && (table.countsFuel || table.hasFewFills)) return { kind: 'service', isGuess: true };
  if (found.kind) return { kind: found.kind, isGuess: found.isGuess || (found.isVague && found.kind !== 'other') };

  const ofHeading = table.categoryOf(cells.heading ?? '') ?? table.categoryOf(table.title);
  if (!hasWords) return { kind: table.isOfFills ? 'fuel' : (ofHeading ?? (table.hasWork ? 'service' : undefined)) };
  // A row that says what it was in words that we do not know is never a fill on its title's word alone.
  const usual = table.isOfServices ? 'service' : ofHeading !== 'fuel' && ofHeading;
  return { kind: usual || (cells.category && table.namesMostRows ? 'other' : undefined), isGuess: true };
}

const JUDGES = { tag: ofTag, ledger: ofLedger, logbook: ofLogbook };

/**
 * @param {object[]} rows The table's rows, each as its cells by meaning.
 * @returns {{ sort: string, kindOf: function }} `kindOf(cells, side)` gives `{ kind, reason, isGuess }`, with no `kind`
 * if nothing says what the money was for.
 */
export function createRowJudge(table, rows) {
  const read = remembering(meaningOf);
  const described = {
    ...describeTable(table, rows, ({ texts }) => together(texts.map(read))),
    title: table.title,
    categoryOf: remembering(categoryNamedIn),
  };
  const { sort } = described;

  function kindOf(cells, side) {
    // In a ledger the payee is often all that says what was bought.
    const meanings = (sort === 'ledger' && cells.place ? [...cells.texts, cells.place] : cells.texts).map(read);
    if (side === 'transfer') return { kind: 'other', reason: 'transfer' };
    return (side === 'credit' ? ofCredit : JUDGES[sort])(cells, together(meanings), described, meanings);
  }
  return { sort, kindOf };
}
