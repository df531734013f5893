const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

// Published as ES modules or as source, which Metro compiles and Node would not.
const COMPILED =
  "react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@rnmapbox|@10play|@noble|uuid";

const project = ({ watchPlugins: _forWatching, ...preset }) => ({
  ...preset,
  roots: ["<rootDir>/tests"],
  moduleNameMapper: { "^#/(.*)$": "<rootDir>/$1", ...preset.moduleNameMapper },
  testMatch: ["**/*.test.js"],
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setUp.js"],
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  testTimeout: 60_000,
  // Workers that start together would each compile the whole app. `npm test` gives each project a process.
  maxWorkers: 1,
};
