const ownScript = document.querySelector('script[src*="/index-"]')?.src;

/** Differs from one release to the next: a built file is named after its content. */
export const RELEASE = ownScript;

/** Installs the service worker, which keeps this release's files so that the app opens with no network. */
export function keepForOffline() {
  // Without it, as over plain HTTP, the app still works online.
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(() => {});
}

/**
 * Metro expects the script that on-demand files share to be in the page. Where the server has held it
 * back (server/pages/document.js), it loads before the first of them.
 */
export function awaitSharedScript() {
  const shared = document.querySelector('script[type="text/plain"][src*="/__common-"]');
  if (!shared) return;
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (file) => load(shared.src).then(() => load(file));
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
