import { withExistingData } from "./existingData.js";
import { HostError } from "../platform/errors.js";
import { uploadAt } from "../uploads/addresses.js";
import { findUpload } from "../uploads/queries.js";
import { eraseUpload } from "../uploads/removal.js";

export function erasePhoto(address) {
  return withExistingData(async (context) => {
    const named = uploadAt(URL.parse(address, "file:///")?.pathname.replace(".thumb.", "."));
    if (!named || !(await findUpload(context.db, named.id)))
      throw new HostError(`No photo is at ${address}.`);
    await eraseUpload(context, named.id);
    console.log("The photo and its small version are erased.");
  });
}
