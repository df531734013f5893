module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    test: {
      // As Metro compiles for Hermes, which is far less work than Jest's default. No worklet runs in a test.
      presets: [
        [
          "babel-preset-expo",
          { unstable_transformProfile: "hermes-stable", worklets: false, reanimated: false },
        ],
      ],
      // Jest runs CommonJS, where the screens that load on demand must be required.
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  },
};
