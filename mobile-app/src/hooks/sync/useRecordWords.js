import { useTranslation } from 'react-i18next';
import { createRecordWords } from '../../libs/sync/recordWords';
import { useAccount, useAccountState } from '../useAccount';
import useFormat from '../useFormat';

// Every card of a long outbox asks for this.
const findersByOutbox = new WeakMap();

/** Words for the records that unsent changes are about, deleted ones included. */
export default function useRecordWords() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const account = useAccount();
  const changes = useAccountState((state) => state.changes);
  if (!findersByOutbox.has(changes)) findersByOutbox.set(changes, account.lastKnown());
  return createRecordWords({ t, format, find: findersByOutbox.get(changes) });
}
