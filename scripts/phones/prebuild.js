import { cp, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";

import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";

import { expo } from "./workspace.js";
import { APP, ROOT } from "../lib/run.js";

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
const { build: writePlist, parse: readPlist } = plist.default;

const SAMPLE_GOOGLE_FILES = {
  android: ["google-services.json", JSON.stringify({ project_info: { project_id: "sample" }, client: [] })],
  ios: ["GoogleService-Info.plist", writePlist({ PROJECT_ID: "sample", GOOGLE_APP_ID: "1:0:ios:0" })],
};
const PROJECT_FILES = ["app.config.js", "react-native.config.js", "package.json", "assets", "plugins"];

/** Copies what prebuild reads into `folder`, and returns where the app is. */
export async function copyApp(folder, { firebaseOn } = {}) {
  const app = path.join(folder, "app");
  for (const name of PROJECT_FILES) await cp(path.join(APP, name), path.join(app, name), { recursive: true });
  await cp(path.join(ROOT, "package.json"), path.join(folder, "package.json"));
  await symlink(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"), "junction");
  if (firebaseOn) {
    const [name, content] = SAMPLE_GOOGLE_FILES[firebaseOn];
    await writeFile(path.join(app, name), content);
  }
  return app;
}

export const prebuild = (app, options) =>
  expo(["prebuild", "--no-install", "--template", path.join(ROOT, "node_modules/expo/template.tgz")], {
    cwd: app,
    ...options,
  });

/** The names of the native libraries that Gradle or CocoaPods would compile in. */
async function linkedLibraries(app, platform) {
  const ask = (command, name) =>
    expo([command, "--json", "--platform", name], { cwd: app, program: "autolinking" }).then(JSON.parse);
  const { dependencies } = await ask("react-native-config", platform);
  const { modules } = await ask("resolve", platform === "ios" ? "apple" : platform);
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

export const readManifest = async (folder) =>
  (await readAndroidManifestAsync(path.join(folder, "src/main/AndroidManifest.xml"))).manifest;

/** What prebuild has made of a copy. */
export async function readProjects(app) {
  const read = (file) => readFile(path.join(app, file), "utf8");
  const source = configPlugins.IOSConfig.Paths.getSourceRoot(app);
  const readIos = (file) => read(path.relative(app, path.join(source, file)));

  return {
    android: {
      manifest: await readManifest(path.join(app, "android/app")),
      gradle: (await read("android/build.gradle")) + (await read("android/app/build.gradle")),
      libraries: await linkedLibraries(app, "android"),
    },
    ios: {
      info: readPlist(await readIos("Info.plist")),
      entitlements: readPlist(await readIos(`${path.basename(source)}.entitlements`)),
      appDelegate: await readIos("AppDelegate.swift"),
      podfile: await read("ios/Podfile"),
      podProperties: JSON.parse(await read("ios/Podfile.properties.json")),
      libraries: await linkedLibraries(app, "ios"),
    },
  };
}
