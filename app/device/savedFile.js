import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "saved");

/** Downloads a file and offers it in the share sheet. It stays afterwards: the chosen app may read it late. */
export async function saveDownload(url, { headers, name, mimeType }) {
  folder().create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder(), name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

/** Removes the downloads, and the photos that screens have shown. */
export async function forgetSavedFiles() {
  if (folder().exists) folder().delete();
  await Image.clearDiskCache();
}
