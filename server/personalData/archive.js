import { once } from "node:events";

import { ZipFile } from "yazl";

import { fileNamesOf, pageAddressesOf } from "#server/uploads/addresses.js";
import { findUploadsOf } from "#server/uploads/queries.js";

import { EXPORT_NAME, streamOwnData } from "./export.js";

async function fill(zip, context, id) {
  const { outputStream } = zip;
  // Each file lies at the address by which the records name it.
  const files = (await findUploadsOf(context.db, id)).flatMap((upload) =>
    pageAddressesOf(upload).map((address, index) => ({ address, name: fileNamesOf(upload)[index] })),
  );
  for (const { address, name } of files) {
    const bytes = await context.files.read(name);
    if (outputStream.destroyed) return;
    if (bytes) zip.addBuffer(bytes, address.slice(1), { compress: false });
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
