import { priceWithUnit } from "@tarim-agi/rules/adWording";
import { placeName } from "@tarim-agi/rules/places";

import { findPublicAd } from "./reading.js";
import { toAd } from "./records.js";

const priceAndPlace = (ad) => `${priceWithUnit(ad, "/")} · ${placeName(ad)}`;

/** What a chat app shows for a link to an ad, or nothing if visitors may not see that ad. */
export async function previewAd(context, id) {
  const row = await findPublicAd(context, id);
  if (!row) return undefined;

  const ad = toAd(row, context.now());
  return {
    title: ad.status === "sold" ? `Satıldı: ${ad.title}` : ad.title,
    description: priceAndPlace(ad),
    imageUrl: ad.photos[0],
  };
}
