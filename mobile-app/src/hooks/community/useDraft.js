import { useState } from 'react';
import { useAccount } from '../useAccount';

/**
 * A post or comment that is half-written, stored on this device until it is sent. However often it is sent, even edited
 * or after a reload, it goes under one id, so a reply that was lost cannot make it appear twice.
 * Beside its `values` a draft may hold their `origin`: the values that it started from.
 */
export default function useDraft(name) {
  const { drafts, newId } = useAccount();
  const open = () => ({ id: newId(), values: null, ...drafts.get(name), name });
  const [opened, setOpened] = useState(open);
  if (opened.name !== name) setOpened(open);
  const id = opened.renewedId ?? opened.id;

  const store = (values, origin) => drafts.put(name, { id, values, origin });

  /** Gives what `deliver(id)` does. If the first version can no longer be corrected, the next try is a new one. */
  async function send({ values, origin }, deliver) {
    await store(values, origin);
    return deliver(id).catch((failure) => {
      if (failure.code === 'alreadySent') setOpened({ ...opened, renewedId: newId() });
      throw failure;
    });
  }

  async function forget() {
    await drafts.remove(name);
    setOpened(open);
  }

  /** The `draft` for a useEntryForm form that opens with `initial`. */
  const forForm = (initial, origin) => ({ name: id, save: (typed) => store(typed?.values ?? initial, origin) });

  return { ...opened, send, forget, forForm };
}
