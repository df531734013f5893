// What a host decides about their phone apps. docs/phones.md describes each.
const { existsSync } = require("node:fs");
const path = require("node:path");

const { DEFAULT_APP_ID } = require("@tarim-agi/rules/appLinks");

const ifPresent = (name) => (existsSync(path.join(__dirname, "..", name)) ? `./${name}` : undefined);

const googleServices = {
  android: ifPresent("google-services.json"),
  ios: ifPresent("GoogleService-Info.plist"),
};

/** The server that a phone build calls. Throws if the app could not work with it. */
function serverAddress({ isRelease }) {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
  if (!/^https?:\/\/[\w.:-]+\/?$/.test(address)) {
    throw new Error(
      "A phone app needs its server's address, without a path. " +
        "Put a line like EXPO_PUBLIC_SERVER_URL=https://pazar.example.org in app/.env.",
    );
  }
  if (isRelease && !address.startsWith("https:"))
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is ${address}, but a release needs https. http is for development.`,
    );
  return new URL(address);
}

module.exports = {
  appId: process.env.APP_ID ?? DEFAULT_APP_ID,
  buildNumber: process.env.BUILD_NUMBER ?? "1",
  googleServices,
  platformsWithoutFirebase: Object.keys(googleServices).filter((platform) => !googleServices[platform]),
  serverAddress,
};
