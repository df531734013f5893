const { getDefaultConfig } = require("expo/metro-config");

const { serverAddress } = require("./plugins/hostSettings");

const config = getDefaultConfig(__dirname);

// The address is written into the code, so what was compiled for another server must not be reused.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? "";

// Each of TanStack's packages pins its own release of the core, and all three would be bundled.
const QUERY_CORE = "@tanstack/query-core";
const fromReactQuery = { originModulePath: require.resolve("@tanstack/react-query/package.json") };

// Xcode, Gradle and `expo export` all pass through here, whatever Metro has cached.
config.resolver.resolveRequest = (context, name, platform) => {
  if (["android", "ios"].includes(platform)) serverAddress({ isRelease: !context.dev });
  return context.resolveRequest(
    name === QUERY_CORE ? { ...context, ...fromReactQuery } : context,
    name,
    platform,
  );
};

// On the web a module runs when it is first used, so a slow phone draws the market before it reads the forms.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options) => {
  const { transform } = await getTransformOptions(entries, options);
  return { transform: { ...transform, inlineRequires: options.platform === "web" } };
};

module.exports = config;
