export const RADII_KM = [10, 25, 50];
export const USUAL_RADIUS_KM = 25;

const TYPES = { ciftci: "farmer", uzman: "expert" };

/** The choices in a web address. Whatever in it names nothing is left out. */
export function choicesFrom({ ara, tur, km, gorunum } = {}) {
  return {
    q: String(ara ?? "") || undefined,
    type: Object.hasOwn(TYPES, tur) ? TYPES[tur] : undefined,
    radius: RADII_KM.find((radius) => radius === Number(km)),
    asList: gorunum === "liste",
  };
}

export function paramsFor({ q, type, radius, asList }) {
  return {
    ara: q || undefined,
    tur: Object.keys(TYPES).find((name) => TYPES[name] === type),
    km: radius ? String(radius) : undefined,
    gorunum: asList ? "liste" : undefined,
  };
}
