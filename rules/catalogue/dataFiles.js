import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { fold } from "../text.js";

const FOLDER = path.join(import.meta.dirname, "data");

const LIST_FIELDS = ["also", "only", "varieties", "types", "groups", "units", "grown", "provinces"];
const SINGLE_FIELDS = ["category", "covers", "picture", "minor"];

// A row adds to these lists of its section. Any other field replaces the section's.
const ADDED_TO_SECTION = ["varieties", "types", "groups"];

const splitAt = (separator, text) =>
  text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);

export const slugOf = (name) => fold(name).replace(/[^a-z0-9]+/g, "-");

function linesOf(text, file) {
  return text
    .split("\n")
    .map((line, index) => ({ line: line.trim(), where: `${file}, line ${index + 1}` }))
    .filter(({ line }) => line && !line.startsWith("#"));
}

function parseField(cell, where) {
  const [, field, value] = cell.match(/^(\w+)\s*:\s*(.*)$/) ?? [];
  if (LIST_FIELDS.includes(field)) return [field, splitAt(",", value)];
  if (SINGLE_FIELDS.includes(field)) return [field, value];
  const fields = [...LIST_FIELDS, ...SINGLE_FIELDS].join(", ");
  throw new Error(`${where}: "${cell}" must start with one of these words and a colon: ${fields}.`);
}

/** Parses lines of "Name | field: value | …". A line that starts with "=" gives fields to those below. */
export function parseRows(text, file) {
  const rows = [];
  let section = {};
  for (const { line, where } of linesOf(text, file)) {
    const parseFields = (cells) => Object.fromEntries(cells.map((cell) => parseField(cell, where)));
    if (line.startsWith("=")) {
      section = parseFields(splitAt("|", line.slice(1)));
      continue;
    }
    const [name, ...cells] = splitAt("|", line);
    if (!name || name.includes(":")) throw new Error(`${where}: start the line with a name, then "|".`);
    const own = parseFields(cells);
    const row = {
      id: slugOf(name),
      name,
      where,
      also: [],
      only: [],
      units: [],
      grown: [],
      ...section,
      ...own,
    };
    for (const field of ADDED_TO_SECTION) row[field] = [...(own[field] ?? []), ...(section[field] ?? [])];
    rows.push(row);
  }
  return rows;
}

const readText = (file) => readFileSync(path.join(FOLDER, file), "utf8");

export const readRows = (file) => parseRows(readText(file), file);

export const readProductRows = () =>
  readdirSync(path.join(FOLDER, "products"))
    .filter((file) => file.endsWith(".txt"))
    .sort()
    .flatMap((file) => readRows(`products/${file}`));

export const readWordList = (name) =>
  linesOf(readText(`words/${name}.txt`), name).flatMap(({ line }) => splitAt(",", line));
