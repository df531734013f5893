module.exports = {
  presets: ["babel-preset-expo"],
  // Jest runs CommonJS, where the screens that load on demand must be required.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
