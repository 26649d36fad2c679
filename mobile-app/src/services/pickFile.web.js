import { getDocumentAsync } from 'expo-document-picker';

export default async function pickFile(read) {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  if (!assets?.length) return null;
  const [{ name, uri, file }] = assets;
  URL.revokeObjectURL(uri);
  return read({
    name,
    size: file.size,
    text: () => file.text(),
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  });
}
