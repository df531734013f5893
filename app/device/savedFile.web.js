export async function saveDownload(url, { headers, name }) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`${url} returned ${response.status}`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

// What is downloaded or picked is the user's own file, out of the page's reach.
export async function forgetPickedFiles() {}
export async function forgetSavedFiles() {}
