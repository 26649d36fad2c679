import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { rethrowNamingFullDisk } from './fullDisk';

/**
 * Lets the owner choose a file, and gives what `read` makes of it, or null if they chose none. On iOS, `text()`
 * rejects for a file that is not Unicode text.
 * @param {(file: { name: string, size: number, text: Function, bytes: Function }) => Promise<object>} read
 */
export default async function pickFile(read) {
  // Android's file apps give a CSV many different types, so every file is on offer.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch(rethrowNamingFullDisk);
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    return await read({ name, size: copy.size, text: () => copy.text(), bytes: () => copy.bytes() });
  } finally {
    copy.delete();
  }
}
