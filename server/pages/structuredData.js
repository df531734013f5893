import { districtOf, provinceOf } from "@tarim-agi/rules/places";

// Parts of schema.org items that several pages share.

export const addressOf = ({ provinceId, districtId }) => ({
  "@type": "PostalAddress",
  addressCountry: "TR",
  addressRegion: provinceOf(provinceId)?.name,
  addressLocality: districtOf(districtId)?.name,
});

export const partyOf = (person, origin, type = "LocalBusiness") => ({
  "@type": type,
  name: person.displayName,
  url: person.isHidden ? undefined : `${origin}/profil/${person.id}`,
  image: person.photoUrl ? origin + person.photoUrl : undefined,
  address: addressOf(person),
});
