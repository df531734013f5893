const { version } = require("../package.json");
const { appId, buildNumber, googleServices } = require("./plugins/hostSettings");

const BRAND_GREEN = "#047857";

module.exports = {
  name: "Tarım Ağı",
  slug: "tarim-agi",
  scheme: "tarimagi",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: googleServices.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "tr" },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: googleServices.android,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/leaf.png", backgroundColor: BRAND_GREEN },
  },
  web: { lang: "tr", output: "single" },
  plugins: [
    "./plugins/withLeastAccess",
    "./plugins/withWebLinks",
    "./plugins/withCrashlytics",
    // Built with the iOS 27 SDK, an app without the scene life cycle crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "@rnmapbox/maps",
    "expo-background-task",
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-notifications", { icon: "./assets/leaf.png", color: BRAND_GREEN }],
    ["expo-splash-screen", { image: "./assets/leaf.png", imageWidth: 200, backgroundColor: BRAND_GREEN }],
    ["expo-localization", { supportedLocales: ["tr"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: "İlanınız, profiliniz veya belgeniz için fotoğraf çekmek üzere kamera kullanılır.",
        photosPermission: "Yalnızca seçtiğiniz fotoğraflar yüklenir.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Size en yakın ilanları ve uzmanları göstermek için konumunuz kullanılır.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for. The library links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: "Hareket bilginiz okunmaz; yalnızca konumunuz kullanılır.",
      },
    ],
  ],
};
