const ownScript = document.querySelector('script[src*="/index-"]')?.src;

/** Differs from one release to the next: a built file is named after its content. */
export const RELEASE = ownScript;

/** Installs the service worker, which keeps this release's files so that the app opens with no network. */
export function keepForOffline() {
  // Without it, as over plain HTTP, the app still works online.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}

async function isReplaced() {
  // Neither the service worker nor the browser's cache answers this in the server's place.
  return (await fetch(ownScript, { method: "HEAD", cache: "no-store" })).status === 404;
}

/** Wraps an `import()`. If its file went with an older release, the page loads the new one instead. */
export function onDemand(loading) {
  return loading.catch(async (error) => {
    if (!(await isReplaced())) throw error;
    await (await navigator.serviceWorker?.getRegistration())?.unregister();
    window.location.reload();
    return new Promise(() => {});
  });
}
