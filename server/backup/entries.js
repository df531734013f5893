import { gunzipSync, gzipSync } from "node:zlib";

import { damaged } from "./archive.js";

// What an archive holds. Every later release must read these, so a change needs a new LAYOUT.
//
//   manifest.json                 { layout, release, createdAt, migrations, hasKeptFiles }
//   records/<table>/<n>.json.gz   { columns, rows }
//   files/<name>                  an uploaded file
//   kept/<name>                   empty: the file is in the folder that --files named (since layout 2)

export const LAYOUT = 2;

const MANIFEST = "manifest.json";
const RECORDS = /^records\/(\w+)\/\d+\.json\.gz$/;
const FILE = /^(files|kept)\/(\w[\w-][\w.-]+)$/;

export const manifestEntry = (manifest) => ({
  name: MANIFEST,
  bytes: Buffer.from(JSON.stringify({ layout: LAYOUT, ...manifest }, null, 2)),
});

export const recordsEntry = ({ name, columns }, number, records) => ({
  name: `records/${name}/${number}.json.gz`,
  bytes: gzipSync(JSON.stringify({ columns, rows: records.map((row) => columns.map((key) => row[key])) })),
});

export const fileEntry = (name, bytes) => ({ name: `files/${name}`, bytes });

export const keptFileEntry = (name) => ({ name: `kept/${name}`, bytes: Buffer.alloc(0) });

function decodeEntry({ name, bytes }) {
  if (name === MANIFEST) return { manifest: JSON.parse(bytes) };
  const [, place, file] = FILE.exec(name) ?? [];
  if (file) return place === "kept" ? { file } : { file, bytes };

  const [, table] = RECORDS.exec(name);
  const { columns, rows } = JSON.parse(gunzipSync(bytes));
  return { table, records: rows.map((row) => Object.fromEntries(columns.map((key, at) => [key, row[at]]))) };
}

/** An entry as `{ manifest }`, `{ table, records }` or `{ file, bytes }`; a kept file has no `bytes`. */
export function readEntry(entry) {
  try {
    return decodeEntry(entry);
  } catch {
    throw damaged();
  }
}
