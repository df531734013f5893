import assert from "node:assert/strict";
import { test } from "node:test";

import { ESLint } from "eslint";

import { ROOT } from "../lib/run.js";

const eslint = new ESLint({ cwd: ROOT, ruleFilter: ({ ruleId }) => ruleId.startsWith("es-x/") });

async function isRefused(expression, filePath) {
  const [{ errorCount }] = await eslint.lintText(`export default (input) => ${expression};`, { filePath });
  return errorCount > 0;
}

test("the linter refuses what Hermes lacks, in the code that phones run", async () => {
  for (const expression of [
    "input.toSorted()",
    "input.union(input)",
    "Object.groupBy(input, String)",
    "Array.fromAsync(input)",
    "new Map(input).values().map(String)",
    "new Intl.Segmenter()",
    "new Intl.RelativeTimeFormat()",
    "new Intl.ListFormat()",
    "new Intl.PluralRules()",
    "input.formatToParts(1)",
  ]) {
    const files = ["app/App.js", "rules/text.js", "app/device/links.web.js", "server/build.js"];
    const refusals = await Promise.all(files.map((file) => isRefused(expression, file)));
    assert.deepEqual(refusals, [true, true, false, false], expression);
  }
  assert.equal(await isRefused("input.map(String).findLast(Boolean).at(-1)", "rules/text.js"), false);
});
