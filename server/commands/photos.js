import { HostError } from "#server/platform/errors.js";
import { uploadAt } from "#server/uploads/addresses.js";
import { findUpload } from "#server/uploads/queries.js";
import { eraseUpload } from "#server/uploads/removal.js";

import { withExistingData } from "./existingData.js";

export function erasePhoto(address) {
  return withExistingData(async (context) => {
    const named = uploadAt(URL.parse(address, "file:///")?.pathname.replace(".thumb.", "."));
    if (!named || !(await findUpload(context.db, named.id)))
      throw new HostError(`No photo is at ${address}.`);
    await eraseUpload(context, named.id);
    console.log("The photo and its small version are erased.");
  });
}
