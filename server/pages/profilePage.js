import { hasBusinessPage } from "@tarim-agi/rules/permissions";
import { placeName } from "@tarim-agi/rules/places";

import { readProfilePage } from "#server/social/profilePage.js";

import { redact } from "./redaction.js";
import { partyOf } from "./structuredData.js";

export async function profilePage(context, id) {
  const profile = redact(await readProfilePage(context, null, id));
  const { displayName, profession, description, photoUrl } = profile;
  const isBusiness = hasBusinessPage(profile);
  return {
    path: `/profil/${id}`,
    isUnlisted: !isBusiness,
    title: displayName,
    description: [profession, placeName(profile), description].filter(Boolean).join(" · "),
    imageUrl: photoUrl,
    structuredData:
      isBusiness && ((origin) => ({ ...partyOf(profile, origin), description: description ?? undefined })),
  };
}
