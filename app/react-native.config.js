const { platformsWithoutFirebase } = require("./plugins/hostSettings");

// Without a platform's Google services file, Crashlytics is not compiled in there.
const linking = { platforms: Object.fromEntries(platformsWithoutFirebase.map((name) => [name, null])) };

module.exports = {
  dependencies: { "@react-native-firebase/app": linking, "@react-native-firebase/crashlytics": linking },
};
