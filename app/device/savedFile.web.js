export async function saveJsonFile(name, json) {
  const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

// A download is the user's own file, out of the page's reach.
export async function forgetSavedFiles() {}
