import { getDocumentAsync } from "expo-document-picker";

export async function pickFile({ extensions, maxBytes }) {
  const [picked] = (await getDocumentAsync({ type: extensions, base64: false })).assets ?? [];
  if (!picked) return null;

  const { uri, name, file } = picked;
  URL.revokeObjectURL(uri);
  if (file.size > maxBytes) return { isTooLarge: true };
  // A browser refuses to send a file that has been saved again since it was chosen.
  return { name, part: new Blob([await file.arrayBuffer()], { type: file.type }), release() {} };
}
