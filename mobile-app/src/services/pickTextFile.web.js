import { getDocumentAsync } from 'expo-document-picker';

export default async function pickTextFile(maxBytes) {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return null;
  const [{ name, uri, file }] = assets;
  URL.revokeObjectURL(uri);
  return file.size > maxBytes ? { name, problem: 'tooLarge' } : { name, text: await file.text() };
}
