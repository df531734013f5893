import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Picked photos are kept outside the cache, so that a draft still has them after a restart.
const folder = () => new Directory(Paths.document, "photos");
const fileOf = (key) => new File(folder(), key);

/** Shrinks a picked picture to `longSide` and keeps it under `key`. Rejects if it is no picture. */
export async function keepPhoto(key, { uri, mimeType }, longSide) {
  // The picker's own width and height ignore the rotation on some phones; a rendered image's do not.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const side = original.width >= original.height ? "width" : "height";
  const image =
    original[side] > longSide
      ? await ImageManipulator.manipulate(original)
          .resize({ [side]: longSide })
          .renderAsync()
      : original;

  // JPEG would turn transparency black here. The server lays it on white.
  const format = /png|webp/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.8 });
  new Set([original, image]).forEach((bitmap) => bitmap.release());

  folder().create({ idempotent: true });
  await new File(saved.uri).move(fileOf(key));
}

/** A kept photo as `{ uri, part }`, where `part` goes into a FormData; null if this device lacks it. */
export async function openPhoto(key) {
  const { exists, uri } = fileOf(key);
  return exists ? { uri, part: { uri, name: "photo.jpg", type: "image/jpeg" } } : null;
}

export async function forgetPhoto(key) {
  if (fileOf(key).exists) fileOf(key).delete();
}

export async function forgetPhotosExcept(keptKeys) {
  if (!folder().exists) return;
  for (const file of folder().list()) if (!keptKeys.includes(file.name)) file.delete();
}
