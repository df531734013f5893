const { APP_LINK_PAGES } = require("@tarim-agi/rules/appLinks");
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

const { serverAddress } = require("./hostSettings");

/** The server's domain, unless it is a development server, which neither system would verify. */
function domain() {
  const { protocol, hostname } = serverAddress({ isRelease: false });
  return protocol === "https:" ? hostname : null;
}

/** Opens links to the host's web app in the phone app. */
module.exports = function withWebLinks(config) {
  withEntitlementsPlist(config, (mod) => {
    if (domain()) mod.modResults["com.apple.developer.associated-domains"] = [`applinks:${domain()}`];
    return mod;
  });

  return withAndroidManifest(config, (mod) => {
    const data = [{ scheme: "https", host: domain() }, ...APP_LINK_PAGES];
    const filter = { action: "VIEW", autoVerify: true, category: ["BROWSABLE", "DEFAULT"], data };
    if (domain())
      AndroidConfig.IntentFilters.setAndroidIntentFilters(
        { android: { intentFilters: [filter] } },
        mod.modResults,
      );
    return mod;
  });
};
