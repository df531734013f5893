// A resolver for eslint-plugin-import, which reads neither package.json's `imports` nor jsconfig.json's `paths`.
const { existsSync } = require("node:fs");
const path = require("node:path");

const TARGETS = {
  "#": "app",
  "#app": "app",
  "#package.json": "package.json",
  "#scripts": "scripts",
  "#server": "server",
};

exports.interfaceVersion = 2;

exports.resolve = (source) => {
  const [alias, ...rest] = source.split("/");
  if (!Object.hasOwn(TARGETS, alias)) return { found: false };
  const target = path.resolve(__dirname, "../..", TARGETS[alias], ...rest);
  const file = [`${target}.js`, target].find(existsSync);
  return { found: Boolean(file), path: file };
};
