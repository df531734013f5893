const { reportsCrashes } = require("./plugins/hostSettings");

const UNLINKED = { platforms: { android: null, ios: null } };

// Without the host's Google services files, Crashlytics is not compiled in.
module.exports = {
  dependencies: reportsCrashes
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
