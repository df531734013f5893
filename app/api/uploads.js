import { openPhoto } from "#/device/photoFiles";

import { http, TIMEOUT_MS } from "./client";

// Progress counts the bytes that the system has taken, which may be a whole photo at once. On the
// slowest line they leave at about this rate, with no further sign of progress.
const SLOWEST_BYTES_PER_MS = 5;

/** Posts a file and returns the response's body. It times out after 15 seconds without progress, not in all. */
export async function sendFile(path, part, { params, onProgress } = {}) {
  const form = new FormData();
  form.append("file", part);

  const stall = new AbortController();
  const startedAt = Date.now();
  let timer;
  const restartTimer = (bytesTaken = 0) => {
    const stillDrainingMs = Math.max(0, startedAt + bytesTaken / SLOWEST_BYTES_PER_MS - Date.now());
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), stillDrainingMs + TIMEOUT_MS);
  };

  restartTimer();
  try {
    const { data } = await http.post(path, form, {
      params,
      timeout: 0,
      signal: stall.signal,
      onUploadProgress({ loaded, progress = 0 }) {
        restartTimer(loaded);
        onProgress?.(progress);
      },
    });
    return data;
  } finally {
    clearTimeout(timer);
  }
}

/** Uploads a photo and returns its URL. */
export const sendPhoto = async (part, { purpose, onProgress }) =>
  (await sendFile("/uploads", part, { params: { purpose }, onProgress })).url;

/** Uploads the photo that this device keeps under `key`. Returns null if it has none. */
export async function uploadPhoto(key, onProgress, purpose = "photo") {
  const file = await openPhoto(key);
  return file && sendPhoto(file.part, { purpose, onProgress });
}
