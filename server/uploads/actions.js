import { randomUUID } from "node:crypto";

import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { thumbUrlOf } from "@tarim-agi/rules/photos";

import { breaksRule } from "#server/platform/errors.js";

import { fileNamesOf, addressOf } from "./addresses.js";
import { renderUpload } from "./pictures.js";
import { countUsedUploads, insertUpload } from "./queries.js";
import { eraseSurplus } from "./removal.js";

async function requireRoom(db, ownerId) {
  const most = PHOTO_LIMITS.usedPerAccount;
  if ((await countUsedUploads(db, ownerId, most)) >= most) {
    throw breaksRule(
      "photo_limit",
      `Hesabınızda en çok ${formatDecimal(most)} fotoğraf olabilir. Önce eski ilan veya taslaklarınızdan birini silin.`,
    );
  }
}

export async function storeUpload(context, ownerId, bytes, purpose = "photo") {
  const { db, files, now } = context;
  await requireRoom(db, ownerId);
  const pictures = await renderUpload(bytes, purpose);
  const upload = { id: randomUUID(), ownerId, purpose, isFresh: 1, unusedSince: now() };

  // The record comes first, so that the sweep finds the files of an upload that was cut short.
  await insertUpload(db, upload);
  await Promise.all(fileNamesOf(upload).map((name, index) => files.write(name, pictures[index])));
  await eraseSurplus(context, ownerId);

  const url = addressOf(upload);
  return { url, thumbUrl: purpose === "photo" ? thumbUrlOf(url) : undefined };
}
