import { findService, findServicesOf, isListed, setCause, updateService } from "./queries.js";
import { addStats } from "./reading.js";
import { toOwnService } from "./records.js";
import { SERVICE_INDEX } from "./searchIndex.js";

export default {
  name: "service",
  table: "services",
  ownerColumn: "ownerId",
  label: "Hizmetiniz",
  isListing: true,
  hasPhotos: false,
  isPublic: () => isListed,
  searchIndex: SERVICE_INDEX,
  hide: ({ db }, which, cause) => setCause(db, which, cause, true),
  restore: ({ db }, which, cause) => setCause(db, which, cause, false),
  refile: ({ db }, id, { categoryId }) => updateService(db, id, { categoryId }),

  async findContent({ db }, id) {
    const row = await findService(db, id);
    if (!row || row.state === "deleted") return null;
    const { title, description, categoryId, priceNote } = row;
    return { title, text: description, photos: [], categoryId, priceNote };
  },

  async export(context, profileId) {
    const rows = await findServicesOf(context.db, profileId);
    const services = rows.map((row) => ({ ...toOwnService(row), owner: undefined }));
    await addStats(context, services);
    return { services };
  },
};
