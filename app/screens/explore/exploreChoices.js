import { hasBusinessPage } from "@tarim-agi/rules/permissions";

import { TYPE_SLUGS, typeNamed } from "#/screens/people/typeSlugs";

export const RADII_KM = [10, 25, 50];
export const USUAL_RADIUS_KM = 25;

/** The choices in a web address. Whatever in it names nothing is left out. */
export function choicesFrom({ ara, tur, km, gorunum } = {}) {
  const type = typeNamed(tur);
  return {
    q: String(ara ?? "") || undefined,
    type: hasBusinessPage({ type }) ? type : undefined,
    radius: RADII_KM.find((radius) => radius === Number(km)),
    asList: gorunum === "liste",
  };
}

export function paramsFor({ q, type, radius, asList }) {
  return {
    ara: q || undefined,
    tur: TYPE_SLUGS[type],
    km: radius ? String(radius) : undefined,
    gorunum: asList ? "liste" : undefined,
  };
}
