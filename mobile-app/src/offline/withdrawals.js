import { RECORD_TYPES } from '@pahiya/core/records';
import { withStatuses } from './outbox';

/**
 * Making something private must not wait behind a refused change. These ops hide what the server still shows to others,
 * though a change that is stopped has made it private, or deleted it, in the device's `tables`.
 */
export function withdrawals(changes, serverTables, tables) {
  const tried = new Set(changes.flatMap(({ isWithdrawal, ops }) => (isWithdrawal ? ops.map(({ id }) => id) : [])));
  const stopped = withStatuses(changes).flatMap(({ status, ops }) => (status === 'waiting' ? [] : ops));
  return [...new Map(stopped.map(({ id, type }) => [id, type]))].flatMap(([id, type]) => {
    const field = RECORD_TYPES[type]?.publicFlag;
    const isExposed = field && serverTables[type]?.get(id)?.[field] && !tables[type]?.get(id)?.[field];
    return isExposed && !tried.has(id) ? [{ type, id, set: { [field]: false } }] : [];
  });
}
