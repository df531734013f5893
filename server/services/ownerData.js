import { removeFromSearch } from "#server/platform/search.js";

import { findServicesOf } from "./queries.js";
import { toOwnService } from "./records.js";

export async function exportServices({ db }, profileId) {
  const services = (await findServicesOf(db, profileId)).map(toOwnService);
  return services.map(({ owner: _owner, ...service }) => service);
}

/** Call it before the profile is deleted: the services go with the profile, their search terms do not. */
export async function eraseServices({ db }, profileId) {
  for (const { id } of await findServicesOf(db, profileId)) await removeFromSearch(db, id);
}
