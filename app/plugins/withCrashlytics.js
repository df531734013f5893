const { withPlugins, withPodfileProperties } = require("expo/config-plugins");

/** Firebase's pods build only as frameworks, and `pod install` refuses static ones from Swift packages. */
module.exports = function withCrashlytics(config) {
  withPodfileProperties(config, (mod) => {
    mod.modResults["ios.useFrameworks"] = "static";
    mod.modResults["ios.forceStaticLinking"] = JSON.stringify(["RNFBApp", "RNFBCrashlytics"]);
    return mod;
  });
  return withPlugins(config, [
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
  ]);
};
