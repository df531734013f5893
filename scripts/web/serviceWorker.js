import path from "node:path";

import { WEB_SECTIONS } from "@tarim-agi/rules/webAddresses";
import { generateSW } from "workbox-build";

/**
 * Writes a service worker that keeps the app's own files, and no response of the API. The
 * map and the editor are left to the browser's cache, so that only those who use them pay for them.
 */
export async function buildServiceWorker(folder) {
  await generateSW({
    swDest: path.join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: [
      "index.html",
      "favicon.svg",
      "fonts/*",
      "_expo/static/js/web/{index,__*,SignInStep,deferredScreens,BrowserZoom}-*.js",
    ],
    maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
    dontCacheBustURLsMatching: /-[0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [new RegExp(`^/(${WEB_SECTIONS.join("|")})([/?]|$)`)],
    importScripts: ["/notification-taps.js"],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
