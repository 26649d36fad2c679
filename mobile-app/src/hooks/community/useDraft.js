import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../useAccount';
import { useFormState } from '../useEntryForm';

/**
 * A post or comment that is half-written, stored on this device until it is sent. However often it is sent, even edited
 * or after a reload, it goes under one id, so a reply that was lost cannot make it appear twice.
 * Beside its `values` a draft may hold their `origin`: the values that it started from.
 */
export default function useDraft(name) {
  const { storage, newId } = useAccount();
  const key = `drafts/${name}`;
  const [renewedIds, setRenewedIds] = useState({});

  const open = async () => (await storage.read(key)) ?? { id: newId(), values: null };
  const query = useQuery({ queryKey: [key], queryFn: open, staleTime: Infinity, gcTime: 0 });
  const id = renewedIds[query.data?.id] ?? query.data?.id;

  // With storage full, the words are still on the screen and can still be sent.
  const store = useCallback(
    (values, origin) => storage.write(key, { id, values, origin }).catch(() => {}),
    [storage, key, id],
  );

  /** Gives what `deliver(id)` does. If the first version can no longer be corrected, the next try is a new one. */
  async function send({ values, origin }, deliver) {
    await store(values, origin);
    return deliver(id).catch((failure) => {
      if (failure.code === 'alreadySent') setRenewedIds({ [query.data.id]: newId() });
      throw failure;
    });
  }

  async function forget() {
    await storage.remove([key]);
    await query.refetch();
  }

  return { ...query.data, query, store, send, forget };
}

/** Stores a useEntryForm form in a draft from its first change on. */
export function useStoredIn({ store }, form, origin) {
  const values = useFormState(form, (state) => state.isDirty && state.values);
  useEffect(() => {
    if (values) store(values, origin);
  }, [values, origin, store]);
}
