import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile({ maxBytes }) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const { file, uri } = assets[0];
  URL.revokeObjectURL(uri);
  return { name: file.name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}
