import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// Picked photos are kept outside the cache, so that a draft still has them after a restart.
const folder = () => new Directory(Paths.document, "photos");
const fileOf = (key) => new File(folder(), key);

function remove(file) {
  if (file.exists) file.delete();
}

/** Saves a copy of at most `longSide` in the cache, and returns its address. */
async function saveShrunk(uri, format, longSide) {
  // Each context and image holds a whole bitmap, outside the reach of the garbage collector.
  const held = [];
  function hold(object) {
    held.push(object);
    return object;
  }
  try {
    const context = hold(ImageManipulator.manipulate(uri));
    // The picker's own width and height ignore the rotation on some phones; a rendered image's do not.
    let image = hold(await context.renderAsync());
    const side = image.width >= image.height ? "width" : "height";
    if (image[side] > longSide) image = hold(await context.resize({ [side]: longSide }).renderAsync());
    return (await image.saveAsync({ format, compress: 0.8 })).uri;
  } finally {
    held.forEach((object) => object.release());
  }
}

/** The picker hands over a copy of its own, which nothing else would remove. */
export const discardPicture = ({ uri }) => remove(new File(uri));

/** Shrinks a picked picture to `longSide` and keeps it under `key`. Rejects if it is no picture. */
export async function keepPhoto(key, { uri, mimeType }, longSide) {
  // JPEG would turn transparency black here. The server lays it on white.
  const format = /png|webp/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const shrunk = await saveShrunk(uri, format, longSide).finally(() => discardPicture({ uri }));

  folder().create({ idempotent: true });
  await new File(shrunk).move(fileOf(key));
}

/** A kept photo as `{ uri, part }`, where `part` goes into a FormData; null if this device lacks it. */
export async function openPhoto(key) {
  const { exists, uri } = fileOf(key);
  return exists ? { uri, part: { uri, name: "photo.jpg", type: "image/jpeg" } } : null;
}

export async function forgetPhoto(key) {
  remove(fileOf(key));
}

export async function forgetPhotosExcept(keptKeys) {
  if (!folder().exists) return;
  for (const file of folder().list()) if (!keptKeys.includes(file.name)) file.delete();
}
