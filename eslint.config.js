import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

import hermes from "./scripts/lint/hermes.js";
import knownWording from "./scripts/lint/knownWording.js";

// A layer may import only the layers before it.
const SERVER_LAYERS = [
  ["platform"],
  ["uploads", "pictures", "search"],
  ["profiles"],
  ["auth", "notifications", "drafts"],
  ["ads", "services", "verification", "forums"],
  ["social", "explore", "moderation", "prices", "savedSearches"],
  ["ownProfile", "personalData", "pages"],
  ["spreadsheets"],
  ["demo", "backup"],
  ["commands"],
];
const APP_LAYERS = [
  ["text"],
  ["theme"],
  ["device"],
  ["stores"],
  ["api"],
  ["hooks"],
  ["components"],
  ["screens"],
  ["navigation"],
];

function layerZones(root, layers) {
  return layers.flatMap((layer, index) =>
    layer
      .map((folder) => ({
        target: `${root}/${folder}`,
        from: layers
          .slice(index)
          .flat()
          .filter((other) => other !== folder)
          .map((other) => `${root}/${other}`),
        message: `${folder} may import only the layers below it.`,
      }))
      .filter(({ from }) => from.length > 0),
  );
}

const ZONES = [
  { target: "rules", from: ["app", "server"] },
  { target: "app", from: "server" },
  { target: "server", from: "app" },
  ...layerZones("server", SERVER_LAYERS),
  ...layerZones("app", APP_LAYERS),
  { target: ["app/screens", "app/components"], from: "app/api", message: "Reach the API through a hook." },
  {
    target: "app/components/ui/**",
    from: "app/components/!(ui)/**",
    message: "Shared controls know no area.",
  },
  {
    target: "server/*/!(routes|*Routes).js",
    from: "server/*/@(routes|*Routes).js",
    message: "Nothing imports routes.",
  },
  {
    target: "server/*/@(queries|*Queries).js",
    from: "server/*/actions.js",
    message: "Actions call queries.",
  },
];

const TESTS = ["**/tests/**", "server/testing/**", "e2e/**"];

export default [
  { ignores: ["coverage", "dist", "data", "test-results", "app/{generated,android,ios,.expo}"] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest" },
    plugins: { import: imports },
    settings: {
      "import/ignore": ["node_modules", "\\.json$"],
      "import/internal-regex": "^#",
      "import/resolver": { [`${import.meta.dirname}/scripts/lint/aliases.cjs`]: {}, node: {} },
    },
    rules: {
      eqeqeq: "error",
      "no-var": "error",
      "prefer-const": "error",
      "object-shorthand": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "max-lines": ["error", { max: 300, skipBlankLines: true, skipComments: true }],
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["../../*"], message: "Use an alias: #/, #server/ or #scripts/." }] },
      ],
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": ["error", { zones: ZONES }],
      "import/no-unresolved": ["error", { ignore: ["^[^#.]", "/generated/", "/node_modules/"] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["server/**", "scripts/**", "bench/**", "*.js", "app/*.config.js", "app/plugins/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["app/**/*.js"],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, process: "readonly", require: "readonly", __DEV__: "readonly" },
    },
    plugins: { react, "react-hooks": reactHooks, own: { rules: { "known-wording": knownWording } } },
    settings: { react: { version: "19" } },
    rules: {
      "own/known-wording": "error",
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  { files: ["app/**/*.js", "rules/**/*.js"], ignores: ["**/*.web.js", ...TESTS], ...hermes },
  {
    files: ["app/{screens,components,navigation,hooks}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]", message: "Colours live in theme/." },
        { selector: "JSXText[value=/[a-z]/i]", message: "Wording lives in text/." },
        {
          selector:
            "CallExpression[callee.name='refetch'] > Literal, Property[key.name=/^(queryKey|refetches)$/] > ArrayExpression > Literal",
          message: "Query keys live in api/keys.js.",
        },
      ],
    },
  },
  { files: TESTS, rules: { "import/no-restricted-paths": "off", "no-restricted-syntax": "off" } },
  // These reach out of the app's package, where its aliases end.
  { files: ["app/tests/support/**"], rules: { "no-restricted-imports": "off" } },
  { files: ["app/tests/**"], languageOptions: { globals: globals.jest } },
  { files: ["e2e/**", "bench/**", "server/pages/browser/**"], languageOptions: { globals: globals.browser } },
];
