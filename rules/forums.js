import { categoriesOfKind } from "./categories.js";
import { PROVINCES } from "./places.js";

// A general forum has the id of its category, and a regional one the plate code of its province.
const GENERAL = categoriesOfKind("forum").map(({ id, name }) => ({
  id,
  scope: "general",
  categoryId: id,
  provinceId: null,
  name,
}));
const REGIONAL = PROVINCES.map(({ id, name }) => ({
  id,
  scope: "regional",
  categoryId: null,
  provinceId: id,
  name,
}));

const byId = new Map([...GENERAL, ...REGIONAL].map((forum) => [forum.id, forum]));

export const forumOf = (id) => byId.get(id);

/** Every forum: the general ones, then the regional ones with that of the viewer's province first. */
export function forumsFor(provinceId) {
  const isOwn = (forum) => forum.provinceId === provinceId;
  return [...GENERAL, ...REGIONAL.filter(isOwn), ...REGIONAL.filter((forum) => !isOwn(forum))];
}
