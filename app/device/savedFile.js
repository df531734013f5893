import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

const DOWNLOADS = "saved";
// Where Expo's packages put their copies. An app that ends while it uses one leaves it behind.
const PICKED_FILES = "DocumentPicker";
const PICKED_PICTURES = ["ImagePicker", "ImageManipulator"];

function removeFromCache(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** Downloads a file and offers it in the share sheet. It stays afterwards: the chosen app may read it late. */
export async function saveDownload(url, { headers, name, mimeType }) {
  const folder = new Directory(Paths.cache, DOWNLOADS);
  folder.create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder, name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

/** For a start. Pictures stay: one may wait there, taken while Android had ended the app. */
export const forgetPickedFiles = async () => removeFromCache(PICKED_FILES);

/** Removes the downloads, the pickers' copies, and the photos that screens have shown. */
export async function forgetSavedFiles() {
  [DOWNLOADS, PICKED_FILES, ...PICKED_PICTURES].forEach(removeFromCache);
  await Image.clearDiskCache();
}
