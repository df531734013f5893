import { once } from "node:events";

import { ZipFile } from "yazl";

import { addressOf, fileNamesOf } from "#server/uploads/addresses.js";
import { findUploadsOf } from "#server/uploads/queries.js";

import { EXPORT_NAME, streamOwnData } from "./export.js";

async function fill(zip, context, id) {
  const { outputStream } = zip;
  // Each file lies at the address by which the records name it.
  for (const upload of await findUploadsOf(context.db, id)) {
    const bytes = await context.files.read(fileNamesOf(upload)[0]);
    if (outputStream.destroyed) return;
    if (bytes) zip.addBuffer(bytes, addressOf(upload).slice(1), { compress: false });
    if (outputStream.writableNeedDrain) await once(outputStream, "drain");
  }
  zip.addReadStream(await streamOwnData(context, id, "."), `${EXPORT_NAME}.json`);
  zip.end();
}

/** A zip of a profile's records and every file that it owns. It holds one file in memory at a time. */
export function streamArchive(context, id) {
  const zip = new ZipFile();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on("error", fail);
  fill(zip, context, id).catch(fail);
  return zip.outputStream;
}
