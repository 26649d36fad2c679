// Decides what each row of a table is, from its own words and from what sort of table it stands in.
import { categoryNamedIn, meaningOf, tagKindAt } from '../kinds.js';
import { mostly, remembering, shareOf } from '../samples.js';
import { hasFigure } from '../words.js';

const SAMPLE_ROWS = 2000;
const NOTHING = {};

/**
 * @param {object[]} rows The table's rows, each as its cells by meaning.
 * @returns {{ isStatement: boolean, kindOf: function }} `kindOf(cells, side)` gives `{ kind, reason, isGuess }`, with no
 * `kind` if nothing says what the money was for.
 */
export function createRowJudge({ title, header, columns }, rows) {
  const read = remembering(meaningOf);
  const column = (wanted) => columns.find(({ meaning }) => meaning === wanted);
  const meaningsIn = ({ texts }) => texts.map(read);
  const firstNamed = (meanings) =>
    meanings.find((one) => one.reason === 'recharge' || one.reason === 'income') ??
    meanings.find((one) => one.kind && !one.isVague) ??
    meanings.find((one) => one.reason) ??
    meanings.find((one) => one.kind) ??
    NOTHING;

  const sample = rows.slice(0, SAMPLE_ROWS);
  const named = sample.map((cells) => firstNamed(meaningsIn(cells))).filter((one) => one !== NOTHING);
  const headings = `${title} ${header.cells.join(' ')}`;
  const isLogbook = ['odometer', 'distance', 'unitPrice', 'work', 'fuel'].some(column);
  // Beside the names of things bought, a bare "Qty" may count anything.
  const countsThings = /^q\w+$/.test(column('quantity')?.words) && !['odometer', 'full', 'partial'].some(column);
  const countsFuel = Boolean(column('quantity')) && !(countsThings && ['label', 'category', 'work'].some(column));
  const isTagStatement =
    !isLogbook &&
    !countsFuel &&
    (/plaza|netc|(fas|\b)tag( ?(id|acc|bal|st|seq|no|tr))/i.test(headings) ||
      mostly(sample, ({ texts }) => /plaza|netc/i.test(texts.join())));
  const isOutside = ({ reason }) => reason && reason !== 'recharge';
  // A household's or a bank's ledger, in which a vehicle's spending is the exception.
  const isLedger =
    !isLogbook &&
    !countsFuel &&
    (shareOf(named, isOutside) > 0.25 || (/balance/i.test(headings) && /narration|withdraw|ch(e)?q/i.test(headings)));
  const ofTitle = categoryNamedIn(title);
  const isOfServices = mostly(named, ({ kind }) => kind === 'service' || kind === 'mod');
  const isOfFills = (countsFuel || (column('unitPrice') && !column('label'))) && !column('work');

  function ofCredit({ texts }, { kind, reason }) {
    if (kind === 'earning') return { kind };
    const isRecharge =
      reason === 'recharge' || (isTagStatement && reason !== 'income' && !/toll|plaza/i.test(texts.join()));
    return { kind: 'earning', reason: isRecharge ? 'recharge' : 'income' };
  }

  function ofTag({ texts, place }, { kind, reason }) {
    if (reason === 'recharge' || reason === 'income') return { kind: 'toll', reason };
    const text = texts.join(' ');
    if (!place && /issuance|joining|deposit|tag (cost|fee)|\bgst\b/i.test(text))
      return { kind: 'other', isGuess: true };
    if (kind === 'fuel' && !/toll|plaza/i.test(text)) return { kind, isGuess: true };
    return { kind: kind === 'parking' ? kind : tagKindAt(place || text.replace(/^.* at /i, '')) };
  }

  function ofLedger(meanings, found) {
    const isOfVehicle = meanings.some((one) => one.isOfVehicle);
    const own = meanings.find((one) => one.kind && one.isOfVehicle) ?? found;
    const outside = meanings.find(({ reason }) => reason)?.reason;
    if (found.reason && (!isOfVehicle || found.reason !== 'household')) return { kind: 'other', reason: found.reason };
    // A fare in a household's ledger is one that was paid, and a "Gift" of a toy car is no vehicle's.
    const isOthers = own.kind === 'earning' || (meanings[0]?.reason && !(own.kind && own.isOfVehicle));
    if (!isOfVehicle || isOthers)
      return { kind: own.kind === 'earning' ? 'other' : (own.kind ?? 'other'), reason: outside ?? 'household' };
    return { kind: own.kind ?? 'other', isGuess: !own.kind || own.isGuess || own.isVague || Boolean(outside) };
  }

  function ofLogbook(cells, meanings, found) {
    const hasWords = Boolean(cells.category || cells.label);
    const [first = NOTHING] = meanings;
    if (cells.category && first.kind && !first.isVague && !first.isGuess && !found.reason) return { kind: first.kind };
    // Litres make a row a fill, unless they are litres of engine oil.
    const isFill = countsFuel ? hasFigure(cells.quantity) : Boolean(cells.fuel) && !found.kind;
    if (isFill && !cells.work) {
      const isOil = /engine oil|^oil\b|coolant|adblue|fluid/i.test(cells.label);
      return {
        kind: isOil ? 'service' : 'fuel',
        isGuess: !isOil && Boolean(cells.label) && read(cells.label).kind === 'service',
      };
    }
    if (cells.work && (!found.kind || found.kind === 'fuel' || found.isVague)) {
      return { kind: found.kind === 'fuel' && !found.isGuess ? 'fuel' : 'service' };
    }
    if (found.reason && (hasWords || !isOfFills)) return { kind: 'other', reason: found.reason };
    // Where fills have litres, or the rest is repairs, "fuel" among other words names a part.
    if (found.isGuess && hasWords && (countsFuel || isOfServices)) return { kind: 'service', isGuess: true };
    if (found.kind) return { kind: found.kind, isGuess: found.isGuess || (found.isVague && found.kind !== 'other') };

    const ofHeading = categoryNamedIn(cells.heading) ?? ofTitle;
    if (!hasWords) return { kind: isOfFills ? 'fuel' : (ofHeading ?? (column('work') && 'service')) };
    // A row that says what it was in words that we do not know is never a fill on its title's word alone.
    const usual = isOfServices ? 'service' : ofHeading !== 'fuel' && ofHeading;
    const isOwnCategory = cells.category && (sample.length < 3 || named.length * 2 >= sample.length);
    return { kind: usual || (isOwnCategory ? 'other' : undefined), isGuess: true };
  }

  function kindOf(cells, side) {
    const meanings = meaningsIn(cells);
    const found = firstNamed(meanings);
    if (side === 'transfer') return { kind: 'other', reason: 'transfer' };
    if (side === 'credit') return ofCredit(cells, found);
    if (isTagStatement) return ofTag(cells, found);
    if (!isLedger) return ofLogbook(cells, meanings, found);
    const withPayee = cells.place ? [...meanings, read(cells.place)] : meanings;
    return ofLedger(withPayee, firstNamed(withPayee));
  }

  return { kindOf, isStatement: isTagStatement || ['reference', 'credit'].some(column) };
}
