import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";

import { copyApp, prebuild, readManifest, readProjects } from "./prebuild.js";
import { SERVER, temporaryFolder } from "./workspace.js";
import { ROOT } from "../lib/run.js";

// docs/phones.md says what each is for.
const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);
const IOS_PERMISSIONS = ["Camera", "LocationWhenInUse", "Motion", "PhotoLibrary"].map(
  (name) => `NS${name}UsageDescription`,
);

const nameOf = ({ $ }) => $["android:name"];
const permissionsIn = (manifest) => manifest["uses-permission"] ?? [];
const removedBy = (manifest) =>
  permissionsIn(manifest)
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(nameOf);

/** The permissions that are left when Gradle has merged the linked packages' manifests into the app's. */
async function mergedPermissions({ manifest, libraries }) {
  const folders = libraries
    .map((name) => path.join(ROOT, "node_modules", name, "android"))
    .filter((folder) => existsSync(path.join(folder, "src/main/AndroidManifest.xml")));
  const manifests = [manifest, ...(await Promise.all(folders.map(readManifest)))];
  const asked = new Set(manifests.flatMap(permissionsIn).map(nameOf));
  return [...asked].filter((name) => !removedBy(manifest).includes(name)).sort();
}

// Between them, each platform is generated with its file and without.
for (const firebaseOn of ["android", "ios"]) {
  describe(`the phone projects with a Google services file for ${firebaseOn} alone`, () => {
    const folder = temporaryFolder();
    let android, ios, application;

    before(async () => {
      const app = await copyApp(folder, { firebaseOn });
      await prebuild(app);
      ({ android, ios } = await readProjects(app));
      [application] = android.manifest.application;
    });

    test("Android asks for exactly the permissions that the app uses", async () => {
      assert.deepEqual(await mergedPermissions(android), ANDROID_PERMISSIONS);
      const storage = permissionsIn(android.manifest).find((entry) =>
        nameOf(entry).includes("WRITE_EXTERNAL"),
      );
      assert.equal(storage.$["android:maxSdkVersion"], "28");
    });

    test("no downloaded library can bring billing, the advertising id or a push service", () => {
      for (const word of ["BILLING", "AD_ID", "INSTALL_REFERRER", "c2dm"])
        assert.match(removedBy(android.manifest).join(), new RegExp(word));
      const messaging = application["meta-data"].find((entry) =>
        nameOf(entry).includes("messaging_auto_init"),
      );
      assert.equal(messaging.$["android:value"], "false");
    });

    test("iOS explains exactly the permissions that its libraries link, in Turkish", () => {
      // A build phase takes the development client's own out of a release.
      const { NSLocalNetworkUsageDescription, ...info } = ios.info;
      assert.match(NSLocalNetworkUsageDescription, /^Expo Dev Launcher/);

      assert.deepEqual(
        Object.keys(info)
          .filter((key) => /Usage|SKAdNetwork/.test(key))
          .sort(),
        IOS_PERMISSIONS,
      );
      for (const key of IOS_PERMISSIONS) assert.match(info[key], /(kullanılır|yüklenir)\.$/);
      assert.deepEqual([info.CFBundleDevelopmentRegion, info.CFBundleLocalizations], ["tr", ["tr"]]);
      assert.deepEqual(info.UIBackgroundModes, ["processing"]);
      assert.deepEqual(Object.keys(ios.entitlements), ["com.apple.developer.associated-domains"]);
    });

    test("nothing private is backed up, or sent without TLS", () => {
      assert.equal(application.$["android:allowBackup"], "false");
      assert.equal(application.$["android:usesCleartextTraffic"], undefined);
      assert.match(ios.appDelegate, /isExcludedFromBackup = true/);
      assert.equal(ios.info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    });

    test("the app's scheme and the host's pages open the app", () => {
      const filters = application.activity[0]["intent-filter"].filter(({ data }) => data);
      const values = (filter, name) => filter.data.flatMap(({ $ }) => $[`android:${name}`] ?? []);
      assert.deepEqual(filters.flatMap((filter) => values(filter, "scheme")).sort(), ["https", "tarimagi"]);

      const web = filters.find(({ $ }) => $?.["android:autoVerify"] === "true");
      const opens = (page) => values(web, "pathPrefix").some((prefix) => page.startsWith(prefix));
      assert.deepEqual(values(web, "host"), [SERVER.host]);
      assert.deepEqual(["/ilan/1", "/konu/1", "/profiles/1"].map(opens), [true, true, false]);

      assert.ok(ios.info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes("tarimagi")));
      assert.deepEqual(ios.entitlements["com.apple.developer.associated-domains"], [
        `applinks:${SERVER.host}`,
      ]);
    });

    test("Mapbox can be downloaded and linked", () => {
      assert.match(android.gradle, /api\.mapbox\.com\/downloads/);
      assert.match(ios.podfile, /\$RNMapboxMaps\.post_install/);
    });

    test("iOS starts in the scene life cycle, which its current SDK demands", () => {
      const [scene] =
        ios.info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
      assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
      assert.match(ios.appDelegate, /ExpoReactNativeFactoryProvider/);
    });

    test("Crashlytics is set up on that platform, and left out of the other", () => {
      for (const [platform, { libraries }] of Object.entries({ android, ios })) {
        assert.deepEqual(
          libraries.filter((name) => name.includes("firebase")).sort(),
          platform === firebaseOn ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : [],
        );
      }

      const isOnIos = firebaseOn === "ios";
      assert.equal(android.gradle.includes("com.google.firebase.crashlytics"), !isOnIos);
      assert.equal(ios.appDelegate.includes("FirebaseApp.configure()"), isOnIos);
      assert.equal(ios.podfile.includes("$RNFirebaseDisableSPM = true"), isOnIos);
      assert.equal(ios.podProperties["ios.useFrameworks"], isOnIos ? "static" : undefined);
    });
  });
}

test("prebuild without a server's address stops and says what to set", async () => {
  const app = await copyApp(temporaryFolder());
  await assert.rejects(prebuild(app, { address: "" }), /EXPO_PUBLIC_SERVER_URL=https:/);
});
