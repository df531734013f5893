import { APP_LINK_PAGES } from "@tarim-agi/rules/appLinks";

import { notFound } from "./errors.js";

/** The files by which Android and iOS check that this domain's links may open the host's phone app. */
export default async function appLinkRoutes(app) {
  const { appId, androidFingerprints, appleTeamId } = app.context.settings;

  app.get("/.well-known/assetlinks.json", { config: { access: "open" } }, async () => {
    if (!androidFingerprints) throw notFound();
    return [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ];
  });

  app.get("/.well-known/apple-app-site-association", { config: { access: "open" } }, async () => {
    if (!appleTeamId) throw notFound();
    const components = APP_LINK_PAGES.map(({ path, pathPrefix }) => ({ "/": path ?? `${pathPrefix}*` }));
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } };
  });
}
