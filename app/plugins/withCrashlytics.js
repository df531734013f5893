const { withPlugins, withPodfileProperties } = require("expo/config-plugins");

const { platformsWithoutFirebase } = require("./hostSettings");

/** Sets Crashlytics up on each platform that has its Google services file. */
module.exports = function withCrashlytics(config) {
  // Firebase's plugins know only both platforms at once, and stop on the one that lacks its file.
  const untouched = platformsWithoutFirebase.map((platform) => [platform, { ...config.mods[platform] }]);

  // Firebase's pods build only as frameworks, and `pod install` refuses static ones from Swift packages.
  withPodfileProperties(config, (mod) => {
    mod.modResults["ios.useFrameworks"] = "static";
    mod.modResults["ios.forceStaticLinking"] = JSON.stringify(["RNFBApp", "RNFBCrashlytics"]);
    return mod;
  });
  withPlugins(config, [
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
  ]);

  Object.assign(config.mods, Object.fromEntries(untouched));
  return config;
};
