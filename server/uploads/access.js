import { seesHidden } from "@tarim-agi/rules/permissions";
import { DAY } from "@tarim-agi/rules/time";
import DataLoader from "dataloader";

import { notFound } from "#server/platform/errors.js";

import { findPublicUploadIds, findUploadWithOwner } from "./accessQueries.js";
import { fileNamesOf } from "./addresses.js";
import { findUpload } from "./queries.js";

// Private, since a shared cache would go on serving a photo after it is hidden.
const CACHE_FOR_A_DAY = `private, max-age=${DAY / 1000}`;

/** Returns `admit(caller, id)`, which refuses a photo that the caller may not see, or returns its Cache-Control. */
export function createPhotoAccess({ db, now }) {
  // Requests that arrive during one query share the next. Nothing is cached, so a hiding holds at once on every server.
  let query;
  const isPublic = new DataLoader(
    async (ids) => {
      query = findPublicUploadIds(db, ids, now());
      const found = new Set(await query);
      return ids.map((id) => found.has(id));
    },
    {
      cache: false,
      batchScheduleFn: (dispatch) => Promise.allSettled([query]).then(() => setImmediate(dispatch)),
    },
  );

  return async function admit(caller, id) {
    if (await isPublic.load(id)) return CACHE_FOR_A_DAY;

    const upload = await findUploadWithOwner(db, id);
    if (upload?.purpose !== "photo") throw notFound();
    // Until something has shown it, only its owner knows its random address.
    if (upload.isFresh && upload.ownerHiddenBy === 0) return CACHE_FOR_A_DAY;
    if (!seesHidden(caller, upload.ownerId)) throw notFound();
    return "no-store";
  };
}

/** The file of a page of a verification document, for its owner and for moderators. */
export async function documentFileFor({ db }, caller, { id, page = 1 }) {
  const upload = await findUpload(db, id);
  const maySee = upload?.purpose === "document" && seesHidden(caller, upload.ownerId);
  if (!maySee || page > upload.pageCount) throw notFound("Belge bulunamadı.");
  return fileNamesOf(upload)[page - 1];
}
