// Phones run Hermes, and their tests run on Node, where whatever Hermes lacks would pass unnoticed.
// Babel rewrites new syntax, but adds no built-ins.
import esX from "eslint-plugin-es-x";

// Whole editions, so that what is new is refused until Hermes is known to have it.
const EDITIONS = [
  "2024",
  "2025",
  "next",
  ...[2018, 2020, 2021, 2022, 2023, 2025, "next"].map((year) => `${year}-intl-api`),
];
const MISSING = [
  ...EDITIONS.flatMap((edition) => Object.keys(esX.configs[`flat/no-new-in-es${edition}`].rules)),
  ...["array-prototype-tosorted", "atomics", "shared-array-buffer", "weakrefs"].map(
    (name) => `es-x/no-${name}`,
  ),
];
const COMPILED = /no-(import-attributes|json-modules)$/;

// Without types, a method is known only by its name. These names also belong to arrays and other objects.
const AMBIGUOUS = /no-(iterator-prototype|intl-locale-prototype|resizable-and)/;
const isMethod = (rule) => rule.includes("-prototype-") && !AMBIGUOUS.test(rule);

export default {
  plugins: { "es-x": esX },
  rules: Object.fromEntries(
    MISSING.filter((rule) => !COMPILED.test(rule)).map((rule) => [
      rule,
      isMethod(rule) ? ["error", { aggressive: true }] : "error",
    ]),
  ),
};
