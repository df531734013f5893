import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/**
 * Lets the user choose a file of one of `mimeTypes`, or in a browser of one of `extensions`. Returns
 * null if they choose none, `{ isTooLarge }` above `maxBytes`, and else `{ name, part, release }`.
 * `part` is a copy that goes into a FormData, as often as needed, until `release()` removes it.
 */
export async function pickFile({ mimeTypes, maxBytes }) {
  const [picked] = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets ?? [];
  if (!picked) return null;

  // Android may report neither a size nor a type, and sends no file without a type.
  const { uri, name, mimeType } = picked;
  const copy = new File(uri);
  const release = () => void (copy.exists && copy.delete());
  if (copy.size <= maxBytes)
    return { name, part: { uri, name: "file", type: mimeType ?? "application/octet-stream" }, release };
  release();
  return { isTooLarge: true };
}
