import { createStore, del, get, keys, set } from "idb-keyval";

const photoStore = createStore("photos", "photos");
// What was picked in this tab, so that a full device store does not stop an upload.
const opened = new Map();

const remember = (key, blob) => opened.set(key, { uri: URL.createObjectURL(blob), part: blob }).get(key);

// A browser hands over the user's own file, and makes no copy.
export function discardPicture() {}

// expo-image-manipulator resamples in JavaScript on the web and turns transparency black.
export async function keepPhoto(key, { file }, longSide) {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );

  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const pen = Object.assign(canvas.getContext("2d"), { fillStyle: "white", imageSmoothingQuality: "high" });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();

  const blob = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", 0.8));
  remember(key, blob);
  await set(key, blob, photoStore).catch(() => {});
}

export async function openPhoto(key) {
  if (opened.has(key)) return opened.get(key);
  const blob = await get(key, photoStore);
  return blob ? remember(key, blob) : null;
}

export async function forgetPhoto(key) {
  if (opened.has(key)) URL.revokeObjectURL(opened.get(key).uri);
  opened.delete(key);
  await del(key, photoStore);
}

export async function forgetPhotosExcept(keptKeys) {
  const held = [...opened.keys(), ...(await keys(photoStore))];
  await Promise.all(held.filter((key) => !keptKeys.includes(key)).map(forgetPhoto));
}
