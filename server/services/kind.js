import { removeFromSearch } from "#server/platform/search.js";

import { findService, findServicesOf, isListed, setCause } from "./queries.js";
import { toOwnService } from "./records.js";

export default {
  name: "service",
  table: "services",
  ownerColumn: "ownerId",
  label: "Hizmetiniz",
  isListing: true,
  hasPhotos: false,
  isPublic: () => isListed,
  hide: ({ db }, which, cause) => setCause(db, which, cause, true),
  restore: ({ db }, which, cause) => setCause(db, which, cause, false),

  async findContent({ db }, id) {
    const row = await findService(db, id);
    if (!row || row.state === "deleted") return null;
    const { title, description, categoryId, priceNote } = row;
    return { title, text: description, photos: [], categoryId, priceNote };
  },

  async erase({ db }, profileId) {
    for (const { id } of await findServicesOf(db, profileId)) await removeFromSearch(db, id);
  },

  async export({ db }, profileId) {
    const services = await findServicesOf(db, profileId);
    return { services: services.map((row) => ({ ...toOwnService(row), owner: undefined })) };
  },
};
