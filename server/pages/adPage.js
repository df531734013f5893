import { isForRent } from "@tarim-agi/rules/adTerms";
import { describePrice, priceWithUnit } from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { placeName } from "@tarim-agi/rules/places";

import { listAds, readAd } from "#server/ads/reading.js";
import { readProfilePage } from "#server/social/profilePage.js";

import { redact } from "./redaction.js";
import { addressOf, partyOf } from "./structuredData.js";

function productOf(ad, origin) {
  const price = { price: ad.price, priceCurrency: "TRY" };
  return {
    "@type": "Product",
    name: ad.title,
    description: ad.description,
    category: categoryOf(ad.categoryId).name,
    image: ad.photos.map((url) => origin + url),
    offers: {
      "@type": "Offer",
      ...price,
      priceSpecification: {
        "@type": "UnitPriceSpecification",
        ...price,
        unitText: describePrice(ad).per ?? undefined,
      },
      availability: `https://schema.org/${ad.status === "sold" ? "SoldOut" : "InStock"}`,
      businessFunction: `http://purl.org/goodrelations/v1#${isForRent(ad) ? "LeaseOut" : "Sell"}`,
      availableAtOrFrom: { "@type": "Place", address: addressOf(ad) },
      seller: partyOf(ad.owner, origin),
    },
  };
}

async function readData(context, id) {
  const ad = await readAd(context, null, id);
  const [ads, profile] = await Promise.all([
    listAds(context, null, { owner: ad.ownerId }),
    ad.owner.isHidden ? undefined : readProfilePage(context, null, ad.ownerId),
  ]);
  return { ad, ads, profile };
}

export async function adPage(context, id) {
  const data = redact(await readData(context, id));
  const { ad } = data;
  const isSold = ad.status === "sold";
  return {
    path: `/ilan/${id}`,
    isUnlisted: isSold,
    title: isSold ? `Satıldı: ${ad.title}` : ad.title,
    description: [priceWithUnit(ad, "/"), placeName(ad), ad.description].join(" · "),
    imageUrl: ad.photos[0],
    structuredData: (origin) => productOf(ad, origin),
    data,
  };
}
