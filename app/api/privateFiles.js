import { http } from "./client";

const toDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** Fetches a file that needs the bearer token. As a data URI it is only ever in memory, on every platform. */
export const readPrivateFile = (url) =>
  http.get(url, { responseType: "blob" }).then(({ data }) => toDataUri(data));
