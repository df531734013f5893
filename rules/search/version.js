import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const RULES = path.join(import.meta.dirname, "..");

const filesIn = (folder) =>
  readdirSync(path.join(RULES, folder), { recursive: true })
    .filter((file) => /\.(js|txt)$/.test(file))
    .map((file) => path.join(folder, file))
    .sort();

const SOURCES = [
  ...filesIn("catalogue"),
  ...filesIn("search"),
  "categories.js",
  "text.js",
  "geography/districts.json",
  "geography/provinces.json",
];

const hash = createHash("sha256");
for (const file of SOURCES) hash.update(readFileSync(path.join(RULES, file)));

/** Changes whenever the reader or the catalogue does. An index made under another version is stale. */
export const READER_VERSION = hash.digest("hex").slice(0, 16);
