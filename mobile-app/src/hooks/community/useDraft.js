import { derivedId } from '@pahiya/core/records';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useAccount } from '../useAccount';
import { useFormState } from '../useEntryForm';

/**
 * Something half-written, kept on this device until it is sent. `query` holds the `values` that were found.
 * `idFor(values)` is the same for the same words, even after a reload, so that sending them twice posts once.
 */
export default function useDraft(name) {
  const { storage, newId } = useAccount();
  const key = `drafts/${name}`;
  const query = useQuery({
    queryKey: [key],
    queryFn: async () => (await storage.read(key)) ?? { id: newId(), values: null },
    staleTime: Infinity,
    gcTime: 0,
  });
  const id = query.data?.id;

  // With storage full, the words are still on the screen and can still be sent.
  const keep = useCallback((values) => storage.write(key, { id, values }).catch(() => {}), [storage, key, id]);

  async function forget() {
    await storage.remove([key]);
    await query.refetch();
  }

  return {
    id,
    query,
    keep,
    forget,
    values: query.data?.values,
    idFor: (values) => derivedId(id, JSON.stringify(values)),
  };
}

/** Keeps a useEntryForm form in a draft from its first change on. */
export function useKeptIn({ keep }, form) {
  const values = useFormState(form, (state) => state.isDirty && state.values);
  useEffect(() => {
    if (values) keep(values);
  }, [values, keep]);
}
