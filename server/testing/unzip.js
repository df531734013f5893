import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";

import yauzl from "yauzl";

/** An archive's files by their names. */
export async function unzip(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await once(
    zip.on("entry", (entry) => entries.push(entry)),
    "end",
  );
  const read = async (entry) => [
    entry.fileName,
    await buffer(await promisify(zip.openReadStream).call(zip, entry)),
  ];
  return Object.fromEntries(await Promise.all(entries.map(read)));
}
