import { http, TIMEOUT_MS } from "./client";

/** Uploads a photo and answers its URL. It times out after 15 seconds without progress, not in all. */
export async function sendPhoto(part, { purpose, onProgress }) {
  const form = new FormData();
  form.append("file", part);

  const stall = new AbortController();
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), TIMEOUT_MS);
  };

  restartTimer();
  try {
    const { data } = await http.post("/uploads", form, {
      params: { purpose },
      timeout: 0,
      signal: stall.signal,
      onUploadProgress({ progress = 0 }) {
        restartTimer();
        onProgress(progress);
      },
    });
    return data.url;
  } finally {
    clearTimeout(timer);
  }
}
