import { gunzipSync, gzipSync } from "node:zlib";

import { damaged } from "./archive.js";

// What an archive holds. Every later release must read these, so a change needs a new LAYOUT.
//
//   manifest.json                 { layout, release, createdAt, migrations }
//   records/<table>/<n>.json.gz   { columns, rows }
//   files/<name>                  an uploaded file

export const LAYOUT = 1;

const MANIFEST = "manifest.json";
const RECORDS = /^records\/(\w+)\/\d+\.json\.gz$/;
const FILE = /^files\/(\w[\w-][\w.-]+)$/;

export const manifestEntry = (manifest) => ({
  name: MANIFEST,
  bytes: Buffer.from(JSON.stringify({ layout: LAYOUT, ...manifest }, null, 2)),
});

export const recordsEntry = ({ name, columns }, number, records) => ({
  name: `records/${name}/${number}.json.gz`,
  bytes: gzipSync(JSON.stringify({ columns, rows: records.map((row) => columns.map((key) => row[key])) })),
});

export const fileEntry = (name, bytes) => ({ name: `files/${name}`, bytes });

function decodeEntry({ name, bytes }) {
  if (name === MANIFEST) return { manifest: JSON.parse(bytes) };
  if (FILE.test(name)) return { file: FILE.exec(name)[1], bytes };

  const [, table] = RECORDS.exec(name);
  const { columns, rows } = JSON.parse(gunzipSync(bytes));
  return { table, records: rows.map((row) => Object.fromEntries(columns.map((key, at) => [key, row[at]]))) };
}

/** An entry as `{ manifest }`, `{ table, records }` or `{ file, bytes }`. */
export function readEntry(entry) {
  try {
    return decodeEntry(entry);
  } catch {
    throw damaged();
  }
}
