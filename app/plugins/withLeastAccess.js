const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
} = require("expo/config-plugins");

// Gradle merges these in from the template, or from libraries and what they download.
const UNUSED_PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "com.android.vending.BILLING",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.google.android.gms.permission.AD_ID",
  // For a count on the launcher's icon, which expo-notifications can set and the app never does.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function trimManifest(mod) {
  const { Manifest } = AndroidConfig;
  const { manifest } = mod.modResults;

  // The camera needs it up to Android 9, and nothing does after that.
  const storage = manifest["uses-permission"].find(({ $ }) =>
    $["android:name"].endsWith(".WRITE_EXTERNAL_STORAGE"),
  );
  storage.$["android:maxSdkVersion"] = "28";

  // Asking for these would otherwise hide the app, in the store, from devices that lack the part.
  manifest["uses-feature"] = [
    "camera",
    "camera.autofocus",
    "location",
    "location.gps",
    "location.network",
  ].map((part) => ({ $: { "android:name": `android.hardware.${part}`, "android:required": "false" } }));

  // expo-notifications brings Firebase Messaging, which would register each phone with Google.
  const application = Manifest.getMainApplicationOrThrow(mod.modResults);
  Manifest.addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
  return mod;
}

const LAUNCH = "    let delegate = ReactNativeDelegate()\n";
const NO_BACKUP = `    // Picked photos wait here, a diploma among them.
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** Takes back what libraries ask for and the app does not use. List it first, so that it runs last. */
module.exports = function withLeastAccess(config) {
  withAndroidManifest(config, trimManifest);
  AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);

  withEntitlementsPlist(config, (mod) => {
    // Notifications are made on the device.
    delete mod.modResults["aps-environment"];
    return mod;
  });
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(NO_BACKUP)) mod.modResults.contents = contents.replace(LAUNCH, NO_BACKUP + LAUNCH);
    return mod;
  });
};
