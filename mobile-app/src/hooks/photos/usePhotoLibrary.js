import { openLibrary } from '../../offline/photos/library';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

const libraries = new WeakMap();

/** See offline/photos/library.js. */
export default function usePhotoLibrary() {
  const account = useAccount();
  const { files } = useServices();
  if (!libraries.has(account)) libraries.set(account, openLibrary(account, files));
  return libraries.get(account);
}
