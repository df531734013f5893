import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "saved");

/** Offers a JSON file in the system's share sheet. It stays afterwards: the chosen app may read it late. */
export async function saveJsonFile(name, json) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** Downloads a file straight to disk, and offers it in the system's share sheet. It stays afterwards: the chosen app may read it late. */
export async function saveDownload(url, { headers, name, mimeType }) {
  folder().create({ idempotent: true });
  const file = await File.downloadFileAsync(url, new File(folder(), name), { headers, idempotent: true });
  await shareAsync(file.uri, { mimeType });
}

export async function forgetSavedFiles() {
  if (folder().exists) folder().delete();
}
