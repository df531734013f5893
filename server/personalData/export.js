import { Readable } from "node:stream";

import { categoryOf } from "@tarim-agi/rules/categories";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";
import pLimit from "p-limit";

import { exportAccount } from "#server/auth/ownerData.js";
import { exportDrafts } from "#server/drafts/ownerData.js";
import { exportModeration } from "#server/moderation/ownerData.js";
import { exportNotifications } from "#server/notifications/ownerData.js";
import { jsonPieces } from "#server/platform/batches.js";
import { toIso } from "#server/platform/http/shapes.js";
import { allKinds } from "#server/platform/kinds.js";
import { listSavedSearches } from "#server/savedSearches/actions.js";
import { exportSocial } from "#server/social/ownerData.js";
import { pageAddressesOf } from "#server/uploads/addresses.js";
import { findUploadsOf } from "#server/uploads/queries.js";
import { exportVerificationRequests } from "#server/verification/ownerData.js";

import { exportShape } from "./shapes.js";

export const EXPORT_NAME = "tarim-agi-verilerim";

// Each export keeps a connection busy until all its records are read, and other requests need theirs.
const inTurn = pLimit(2);

/** Puts names beside a record's ids, so that the file can be read without the app. */
const withNames = (record) => ({
  ...record,
  province: provinceOf(record.provinceId)?.name,
  district: districtOf(record.districtId)?.name,
  category: categoryOf(record.categoryId)?.name,
});

async function exportContent(context, id) {
  const content = {};
  for (const kind of allKinds()) Object.assign(content, await kind.export(context, id));

  const profile = withNames(content.profile);
  const profileFields = Object.keys(exportShape.properties.profile.properties);
  return {
    ...content,
    profile: Object.fromEntries(profileFields.map((name) => [name, profile[name]])),
  };
}

async function exportOwnData(context, id, origin) {
  const uploads = await findUploadsOf(context.db, id);

  return {
    exportedAt: toIso(context.now()),
    account: await exportAccount(context, id),
    ...(await exportContent(context, id)),
    files: uploads.flatMap((upload) =>
      pageAddressesOf(upload).map((address) => ({ url: origin + address, purpose: upload.purpose })),
    ),
    verificationRequests: await exportVerificationRequests(context, id),
    drafts: await exportDrafts(context, id),
    savedSearches: await listSavedSearches(context, id),
    ...(await exportSocial(context, id)),
    notifications: await exportNotifications(context, id),
    ...(await exportModeration(context, id)),
  };
}

/** Everything held about a profile, as a stream of JSON. `origin` goes before the addresses of its files. */
export async function streamOwnData(context, id, origin) {
  const records = await inTurn(() => exportOwnData(context, id, origin));
  return Readable.from(jsonPieces(records, withNames), { objectMode: false });
}
