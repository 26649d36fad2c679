import { accountStorage, storedAccountIds } from './scopedStorage';

/**
 * A device keeps an account's records when its sign-in ends, in case some are unsent. This clears those of any account
 * that the server says was erased, and gives whether there was one.
 */
export async function clearErasedAccounts({ storage, session, files, recorder, notifications, printer, exportFile }) {
  const signedInId = () => session.state.getState().user?.id;
  const ids = (await storedAccountIds(storage)).filter((id) => id !== signedInId());
  if (!ids.length) return false;
  const reply = await session.publicApi.post('/erased-accounts', { ids });
  const erased = ids.filter((id) => reply.ids.includes(id));

  // These belong to whoever signed in last.
  if (erased.length && !signedInId()) {
    await Promise.allSettled([recorder.forget(), notifications.clear(), printer.clear?.(), exportFile.discard()]);
  }
  for (const id of erased) {
    // The records go last, so that after a kill they lead here again.
    for (const kind of ['photos', 'papers']) await files.folderOf(id, kind).clear();
    await accountStorage(storage, id).clear();
  }
  return erased.length > 0;
}
