import { canOfferServices, hasBusinessPage } from "@tarim-agi/rules/permissions";
import { districtOf } from "@tarim-agi/rules/places";

/**
 * The short form of a profile that ads, services, topics and replies carry.
 *
 * @typedef {object} Person
 * @property {string} id
 * @property {"member" | "farmer" | "expert" | null} type Null until set-up
 * @property {string | null} displayName
 * @property {string | null} photoUrl
 * @property {boolean} verified
 * @property {string | null} verifiedProfession The one that a moderator approved
 * @property {number | null} provinceId
 * @property {number | null} districtId
 * @property {number | null} lat With `lng`: see `publicPoint`
 * @property {boolean} hasPhone The number itself is sent only with a single record
 * @property {boolean} isHidden Then others get no page, photo or exact point
 */

const FIELDS = [
  "id",
  "type",
  "displayName",
  "photoUrl",
  "verification",
  "verifiedProfession",
  "provinceId",
  "districtId",
  "lat",
  "lng",
  "phone",
  "hiddenBy",
];

const ALIASES = FIELDS.map((field) => [field, `person_${field}`]);

/** What to select from a joined `profiles` table for `personOf`. */
export const PERSON_COLUMNS = ALIASES.map(([field, alias]) => `profiles.${field} as ${alias}`);

/** What to select for `personWithProfession`. */
export const PROFESSION_COLUMNS = [...PERSON_COLUMNS, "profiles.profession"];

/** Where others see a profile: its exact point if it shares one, else its district's centre. */
export function publicPoint({ lat, lng, districtId }) {
  const point = lat === null ? districtOf(districtId) : { lat, lng };
  return { lat: point?.lat ?? null, lng: point?.lng ?? null };
}

/** The person of a `profiles` row. It never holds the phone: see `contactFor`. */
export function toPerson(profile) {
  const verified = profile.verification === "verified";
  const { lat, lng } = publicPoint(profile);
  return {
    id: profile.id,
    type: profile.type,
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    verified,
    verifiedProfession: verified ? profile.verifiedProfession : null,
    provinceId: profile.provinceId,
    districtId: profile.districtId,
    lat,
    lng,
    hasPhone: profile.phone !== null && hasBusinessPage(profile),
    isHidden: profile.hiddenBy > 0,
  };
}

/** The profile's columns of a row that was selected with `PERSON_COLUMNS`. */
export function joinedProfile(row) {
  const profile = {};
  for (const [field, alias] of ALIASES) profile[field] = row[alias];
  return profile;
}

/** The person beside a post. A hidden profile still names its listings, without its photo and exact point. */
export function personOf(row) {
  const profile = joinedProfile(row);
  return toPerson(profile.hiddenBy > 0 ? { ...profile, photoUrl: null, lat: null } : profile);
}

/** A person with an Expert's own word for their profession, which may be what a profile was hidden for. */
export function personWithProfession(row) {
  const person = personOf(row);
  return { ...person, profession: canOfferServices(person) && !person.isHidden ? row.profession : null };
}
