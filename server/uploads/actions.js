import { randomUUID } from "node:crypto";

import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { thumbUrlOf } from "@tarim-agi/rules/photos";
import { HOUR } from "@tarim-agi/rules/time";

import { breaksRule } from "#server/platform/errors.js";
import { atomically } from "#server/platform/transactions.js";

import { addressOf, fileNamesOf, pageAddressesOf } from "./addresses.js";
import { isPdf, renderPdf } from "./pdf.js";
import { renderUpload } from "./pictures.js";
import { countUsedUploads, insertUpload } from "./queries.js";
import { eraseSurplus } from "./removal.js";
import { deleteRemovals, insertRemovals } from "./removalQueries.js";

async function requireRoom(db, ownerId) {
  const most = PHOTO_LIMITS.usedPerAccount;
  if ((await countUsedUploads(db, ownerId, most)) >= most) {
    throw breaksRule(
      "photo_limit",
      `Hesabınızda en çok ${formatDecimal(most)} fotoğraf olabilir. Önce eski ilan veya taslaklarınızdan birini silin.`,
    );
  }
}

/** The pictures to store of a file that a user sent. */
export async function prepareUpload({ db }, ownerId, bytes, purpose) {
  await requireRoom(db, ownerId);
  return purpose === "document" && isPdf(bytes) ? renderPdf(bytes) : renderUpload(bytes, purpose);
}

export async function saveUpload(context, ownerId, pictures, purpose) {
  const { db, files, now } = context;
  const pageCount = purpose === "document" ? pictures.length : 1;
  const upload = { id: randomUUID(), ownerId, purpose, pageCount, isFresh: 1, unusedSince: now() };
  const names = fileNamesOf(upload);

  // The files of an upload that is cut short are removed in an hour, and never get a record.
  await insertRemovals(db, names, now() + HOUR);
  await Promise.all(names.map((name, index) => files.write(name, pictures[index])));
  await atomically(context, async ({ db }) => {
    await deleteRemovals(db, names);
    await insertUpload(db, upload);
  });
  await eraseSurplus(context, ownerId);

  const url = addressOf(upload);
  return purpose === "photo"
    ? { url, thumbUrl: thumbUrlOf(url) }
    : { url, pageUrls: pageAddressesOf(upload) };
}

export async function storeUpload(context, ownerId, bytes, purpose = "photo") {
  return saveUpload(context, ownerId, await prepareUpload(context, ownerId, bytes, purpose), purpose);
}
