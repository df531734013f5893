import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "./run.js";

const NOT_SOURCE = new Set(["node_modules", "generated", "fonts", "tests", "android", "ios", ".expo"]);

/** The source files at or below a path. */
export function sourceFiles(entry) {
  if (statSync(entry).isFile()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_SOURCE.has(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(entry, name)));
}

function fingerprint(inputs) {
  const hash = createHash("sha256").update(process.versions.modules);
  for (const file of inputs.flatMap((input) => sourceFiles(path.join(ROOT, input)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Runs `make` unless the `stamp` file shows that it last ran on the same inputs. */
export async function makeIfStale({ inputs, stamp }, make) {
  const stampFile = path.join(ROOT, stamp);
  const current = fingerprint(inputs);
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === current) return;
  await make();
  writeFileSync(stampFile, current);
}
