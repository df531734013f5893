import { WEB_SECTIONS } from "./webAddresses.js";

/** The Android package and iOS bundle identifier, unless the host sets APP_ID. */
export const DEFAULT_APP_ID = "org.tarimagi.app";

/** The addresses that open the phone app. Photos and the API stay with the browser. */
export const APP_LINK_PAGES = WEB_SECTIONS.flatMap((section) =>
  section ? [{ path: `/${section}` }, { pathPrefix: `/${section}/` }] : [{ path: "/" }],
);
