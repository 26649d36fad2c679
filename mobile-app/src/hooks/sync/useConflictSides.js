import { isSameValue, RECORD_TYPES } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import { deletedIdsOf, revivalOf } from '../../offline/conflicts';
import { isConflict } from '../../offline/outbox';
import { useTables } from '../useRecords';
import useRecordWords from './useRecordWords';

/** A line for each field on which ops differ from `tables`, with the value that `side(record, op)` has. */
function differences(ops, tables, words, side) {
  const lines = ops.flatMap((op) => {
    const record = tables[op.type]?.get(op.id) ?? {};
    const { automatic, links } = RECORD_TYPES[op.type];
    // A bill's amount is its service's cost, and is said once.
    const source = links.find(
      ({ field, cascade, shares }) => cascade && shares && ops.some(({ id }) => id === record[field]),
    );
    return Object.keys(op.set ?? {})
      .filter((name) => !automatic.includes(name) && !source?.shares[name] && !isSameValue(op.set[name], record[name]))
      .map((name) => words.field(op.type, name, side(record, op)));
  });
  return [...new Set(lines)];
}

const asMine = (record, { set }) => ({ ...record, ...set });

function editedSides({ ops }, { t, tables, words }) {
  return {
    question: t('edited.question'),
    theirs: { lines: differences(ops, tables, words, (record) => record), action: t('edited.theirs') },
    mine: { lines: differences(ops, tables, words, asMine), action: t('edited.mine') },
  };
}

function wouldDeleteSides({ ops, error }, { t, tables, words }) {
  const summaryOf = ({ type, id }) => words.brief(type, id);
  const news = error.unseen.map((one) => t(one.isNew ? 'lines.added' : 'lines.changed', { what: summaryOf(one) }));
  const deleted = ops.filter((op) => op.delete).map((op) => t('lines.deleted', { what: summaryOf(op) }));
  return {
    question: t('wouldDelete.question'),
    theirs: { lines: news, count: error.unseenCount, action: t('wouldDelete.theirs') },
    mine: {
      lines: [...deleted, ...differences(ops, tables, words, asMine)],
      action: t('wouldDelete.mine'),
      danger: true,
    },
  };
}

function deletedSides(change, { t, tables, words }) {
  const revival = revivalOf(change, tables);
  const gone = revival?.parents[0] ?? change.error.parent ?? change.ops[0];
  const what = words.name(gone.type, gone.id);
  const lines = change.ops.flatMap(({ type, id, set: fields = {}, was = {}, create }) => {
    if (create) return t('lines.added', { what: words.brief(type, id) });
    const edited = Object.keys(fields).filter(
      (name) =>
        words.hasLabel(name) && !RECORD_TYPES[type].automatic.includes(name) && !isSameValue(fields[name], was[name]),
    );
    return edited.map((name) => words.field(type, name, { ...change.deletedElsewhere?.[id], ...fields }));
  });
  return {
    question: t(revival && gone.type === 'vehicle' ? 'deleted.vehicle' : 'deleted.question', { what }),
    theirs: { lines: [t('lines.deleted', { what })], action: t('deleted.theirs'), danger: true },
    mine: { lines, action: revival && t('deleted.mine', { what }) },
  };
}

/**
 * For a change that met what another phone did, the `question` and both sides, `mine` and `theirs`, each with its `lines`
 * and the `action` that settles it that way. Null for any other change.
 */
export default function useConflictSides(change) {
  const { t } = useTranslation('sync');
  const context = { t, tables: useTables(), words: useRecordWords() };
  if (deletedIdsOf(change).length) return deletedSides(change, context);
  if (!isConflict(change)) return null;
  return change.error.kind === 'wouldDelete' ? wouldDeleteSides(change, context) : editedSides(change, context);
}
