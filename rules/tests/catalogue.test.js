import assert from "node:assert/strict";
import { test } from "node:test";

import icons from "@iconify-json/fluent-emoji-flat/icons.json" with { type: "json" };

import { parseRows, readRows } from "../catalogue/dataFiles.js";
import { EXPERT_TERMS, GROUPS, LISTED_PRODUCTS, productOf, PRODUCTS } from "../catalogue/products.js";
import { categoryOf } from "../categories.js";
import { provinceOf } from "../places.js";
import { readProduct } from "../search/documents.js";
import { CONCEPTS, keyOf } from "../search/lexicon.js";
import { UNITS } from "../units.js";

// People who edit the catalogue read these messages, and may not be programmers.

/** Fails with a line for each problem that `problemsOf` finds in any entry. */
function checkEach(entries, problemsOf) {
  const lines = entries.flatMap((entry) =>
    problemsOf(entry)
      .filter(Boolean)
      .map((problem) => `${entry.where}: ${problem}`),
  );
  assert.ok(lines.length === 0, `Please correct these lines in rules/catalogue/data:\n${lines.join("\n")}`);
}

test("every product has a category, units and a picture that exist", () => {
  checkEach(LISTED_PRODUCTS, ({ categoryId, units, picture }) => [
    categoryOf(categoryId)?.kind !== "product" && `"category" must be the number of a product category.`,
    units.length === 0 && `add "units", the most usual first.`,
    ...units.map((unit) => !UNITS.includes(unit) && `"${unit}" is no unit. Use ${UNITS.join(", ")}.`),
    picture && !icons.icons[picture] && `there is no picture called "${picture}". You may leave it out.`,
  ]);
});

test("experts' terms, groups and places point to categories and provinces that exist", () => {
  checkEach(EXPERT_TERMS, ({ categoryId }) => [
    categoryOf(categoryId)?.kind !== "service" && `"category" must be the number of a service category.`,
  ]);
  checkEach(GROUPS, ({ coversCategoryId: id }) => [
    id !== undefined && !categoryOf(id) && `"covers" must be a category's number.`,
  ]);
  checkEach(readRows("places.txt"), ({ provinces = [] }) => [
    (provinces.length === 0 || !provinces.every((id) => provinceOf(Number(id)))) &&
      `"provinces" takes numbers from 1 to 81.`,
  ]);
});

test("every group that a line names has a line of its own", () => {
  const ids = new Set(CONCEPTS.map(({ id }) => id));
  checkEach(CONCEPTS, ({ groups }) =>
    groups.map(
      (id) => !ids.has(id) && `the group "${id}" is unknown. Check its spelling, or add it to groups.txt.`,
    ),
  );
});

test("no name means two things", () => {
  const owners = new Map();
  checkEach(CONCEPTS, (concept) =>
    [concept.name, ...concept.otherNames].map((name) => {
      const owner = owners.get(keyOf(name)) ?? concept;
      owners.set(keyOf(name), owner);
      return (
        owner !== concept &&
        `"${name}" is already a name of ${owner.name} (${owner.where}). Keep one of the two.`
      );
    }),
  );
});

test("each of a product's names, as a title, sells that product", () => {
  checkEach(PRODUCTS, ({ id, name, otherNames }) =>
    [name, ...otherNames].map((title) => {
      const read = productOf(readProduct(title));
      return read?.id !== id && `an ad called "${title}" would sell ${read?.name ?? "nothing"}, not ${name}.`;
    }),
  );
});

test("the catalogue holds at least 400 products, whose ids fit in a web address", () => {
  assert.ok(LISTED_PRODUCTS.length >= 400);
  checkEach(CONCEPTS, ({ id }) => [
    !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) && "a name starts and ends with a letter.",
  ]);
});

test("a plant's seed, seedling and sapling are products of their own", () => {
  const { name, categoryId, units, groups } = productOf("biber-fidesi");
  assert.deepEqual(
    [name, categoryId, units[0], groups],
    ["Biber fidesi", 13, "piece", ["fide", "sebze-fidesi"]],
  );
  assert.equal(productOf("biber-fidani"), undefined);
});

test("a line takes its section's fields, also as Notepad saves the file", () => {
  const text =
    "\ufeff# Notes\r\n= category: 4 | groups: meyve | units: kg\r\n\r\nİğde | groups: yabani,|units:box\r\n";
  const [{ id, category, groups, units, where }] = parseRows(text, "a.txt");
  assert.deepEqual(
    [id, category, groups, units, where],
    ["igde", "4", ["yabani", "meyve"], ["box"], "a.txt, line 4"],
  );
});

test("a line that cannot be read is named", () => {
  assert.throws(
    () => parseRows("Elma\nArmut | unit: kg", "a.txt"),
    /a\.txt, line 2: "unit: kg" must start with/,
  );
  assert.throws(() => parseRows("Elma also: alma", "a.txt"), /a\.txt, line 1: start the line with a name/);
});
