import { seesHidden } from "@tarim-agi/rules/permissions";
import { districtOf, provinceOf } from "@tarim-agi/rules/places";

import { notFound } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { blockerIdOf } from "#server/profiles/blockQueries.js";
import { contactFor } from "#server/profiles/contact.js";
import { joinedProfile } from "#server/profiles/person.js";
import { findProfile } from "#server/profiles/queries.js";

import { findListedServices } from "./listQueries.js";
import { findPageOfServicesOf, findService } from "./queries.js";
import { serviceStatus, toOwnService, toService } from "./records.js";

export const serviceNotFound = () => notFound("Bu hizmet yayında değil.");

/** Where a viewer is taken to be who sent no point. One owner's services are all equally far. */
async function assumedPoint(db, caller, { province, district, owner }) {
  if (owner) return undefined;
  const profile = caller && (await findProfile(db, caller.id));
  return districtOf(profile?.districtId) ?? districtOf(district) ?? provinceOf(province);
}

export async function listServices({ db, now }, caller, { near, availableNow, ...filters }) {
  const point = near ?? (await assumedPoint(db, caller, filters));
  const blockerId = filters.owner ? undefined : await blockerIdOf(db, caller);
  const availableAt = availableNow && now();
  return mapPage(
    await findListedServices(db, { ...filters, near: point, blockerId, availableAt }),
    toService,
  );
}

/** Gives each of these services its `stats`, which are for its owner alone. */
export async function addStats({ db, visits }, services) {
  const totals = await visits.totalsOf(
    db,
    services.map(({ id }) => id),
  );
  for (const [index, service] of services.entries()) service.stats = totals[index];
}

export async function listOwnServices(context, caller, query) {
  const page = mapPage(await findPageOfServicesOf(context.db, caller.id, query.page), toOwnService);
  await addStats(context, page.items);
  return page;
}

/** One service. Others see it only while it is active. */
export async function readService(context, caller, id) {
  const row = await findService(context.db, id);
  const status = row ? serviceStatus(row) : "deleted";
  const seesAll = seesHidden(caller, row?.ownerId);
  if (status === "deleted" || (status !== "active" && !seesAll)) throw serviceNotFound();

  const service = seesAll ? toOwnService(row) : toService(row);
  const contact = status === "active" ? await contactFor(context, caller, joinedProfile(row)) : {};
  if (caller?.id === row.ownerId) await addStats(context, [service]);
  return { ...service, owner: { ...service.owner, ...contact } };
}
