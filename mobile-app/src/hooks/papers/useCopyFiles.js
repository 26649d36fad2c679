import { useStore } from 'zustand';
import { openCopyFiles } from '../../offline/papers/copyFiles';
import { openUploads } from '../../offline/uploads';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

const opened = new WeakMap();

/** The account's `copyFiles` (see offline/papers/copyFiles.js) and their `uploads`. */
export default function useCopyFiles() {
  const account = useAccount();
  const { files } = useServices();
  if (!opened.has(account)) {
    const copyFiles = openCopyFiles(account, files.folderOf(account.id, 'papers'));
    opened.set(account, { copyFiles, uploads: openUploads(account, copyFiles) });
  }
  return opened.get(account);
}

/**
 * Gives `whereIs(copy)`. A copy on this device is 'here', 'unsent' or 'refused' by the server. One that is not is
 * 'elsewhere' until its phone sends it, and then 'coming', or held up by being 'offline' or by full 'storage'.
 */
export function useWhereIs() {
  const { copyFiles, uploads } = useCopyFiles();
  const { here, isLoaded, failure } = useStore(copyFiles.state);
  const refusals = useStore(uploads.state, ({ failures }) => failures);
  const syncFailure = useStore(useAccount().state, (state) => state.failure);
  return ({ id, blobUrl }) => {
    if (!isLoaded) return 'coming';
    if (here.has(id)) return blobUrl ? 'here' : refusals[id] ? 'refused' : 'unsent';
    if (!blobUrl) return 'elsewhere';
    if (failure === 'storage') return 'storage';
    return failure || syncFailure ? 'offline' : 'coming';
  };
}

export const ON_DEVICE = ['here', 'unsent', 'refused'];
