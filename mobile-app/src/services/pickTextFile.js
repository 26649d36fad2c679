import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Lets the owner choose a file. Gives `{ name, text }`, `{ name, problem }`, or null if they chose none. */
export default async function pickTextFile(maxBytes) {
  // Android's file apps give a CSV many different types, so every file is on offer.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    return copy.size > maxBytes ? { name, problem: 'tooLarge' } : { name, text: await copy.text() };
  } catch {
    // iOS refuses to read as text what is not.
    return { name, problem: 'notText' };
  } finally {
    copy.delete();
  }
}
