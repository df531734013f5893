import { isForRent } from "@tarim-agi/rules/adTerms";
import {
  AD_PAGE_WORDING as TEXT,
  describePrice,
  factsOf,
  OTHER_ADS_SHOWN,
  priceChangeNote,
  priceWithUnit,
  termLabels,
} from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { timeAgo } from "@tarim-agi/rules/dates";
import { drawingUrlOf } from "@tarim-agi/rules/photos";
import { placeName } from "@tarim-agi/rules/places";
import { TYPE_NAMES, WORDING } from "@tarim-agi/rules/wording";

import { readAd } from "#server/ads/reading.js";
import { toAd } from "#server/ads/records.js";
import { countFollows, FOLLOWERS } from "#server/social/followQueries.js";

import { adCard, favouriteButton, priceLine } from "./adParts.js";
import { html } from "./html.js";
import { findNewestAdsOf } from "./ownerQueries.js";
import {
  badge,
  contactButtons,
  drawing,
  facts,
  iconButton,
  notice,
  passage,
  personLink,
  photo,
  reportLink,
  safetyNote,
  shareButton,
  tag,
} from "./parts.js";
import { redact } from "./redaction.js";
import { addressOf, partyOf } from "./structuredData.js";
import { detailTemplate } from "./templates.js";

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

function cover(ad) {
  const { photos, title } = ad;
  if (photos.length === 0) return html`<div class="cover hero">${drawing(ad)}</div>`;
  const paging = [
    iconButton("chevron-back", WORDING.previousPhoto),
    iconButton("chevron-forward", WORDING.nextPhoto),
    tag(`1 / ${photos.length}`),
  ];
  return html`<div class="cover hero photos">
    <button aria-label="${WORDING.enlargePhoto(1)}">${photo(photos[0], title)}</button>
    ${photos.length > 1 && paging}
  </div>`;
}

function standing({ status, owner }) {
  if (status === "sold") return notice({ title: TEXT.soldNotice }, "warning", "checkmark-done");
  return !owner.hasPhone && notice({ message: TEXT.noPhone });
}

function overview(ad, now) {
  const terms = termLabels(ad).map((label) => tag(label, { start: "checkmark" }));
  return html`<div class="stack">
    <div class="stack tight">
      ${tag(categoryOf(ad.categoryId).name)}
      <h1>${ad.title}</h1>
      ${priceLine(ad)}
      ${ad.priceChangedAt && html`<p class="note">${priceChangeNote(timeAgo(ad.priceChangedAt, now))}</p>`}
      ${terms.length > 0 && html`<p class="tags">${terms}</p>`}
    </div>
    ${facts(factsOf(ad, now), "paired")}
  </div>`;
}

function sellerCard(seller, figures) {
  const about = [TYPE_NAMES[seller.type], ...(figures ? TEXT.sellerFigures(figures) : [])].join(" · ");
  return html`<div class="panel seller">
    ${personLink(seller, about)}
    ${figures && html`<button class="button small soft for-visitors">${WORDING.follow}</button>`}
    ${badge(seller)}
  </div>`;
}

function body({ ad, seller, sellerAds }, site, now) {
  const others = sellerAds.filter(({ id }) => id !== ad.id).slice(0, OTHER_ADS_SHOWN);
  const isActive = ad.status === "active";
  const blocks = [
    ["aside", cover(ad)],
    ["lead", standing(ad)],
    ["lead", overview(ad, now)],
    ["lead", sellerCard(ad.owner, seller)],
    ["aside", passage(TEXT.description, ad.description)],
    ["lead", isActive && ad.owner.hasPhone && contactButtons()],
    ["lead", isActive && safetyNote()],
    [
      "below",
      others.length > 0 &&
        html`<h2>${TEXT.otherAds}</h2>
          <ul class="strip others">
            ${others.map((other) => adCard(other, now))}
          </ul>`,
    ],
  ];
  const tools = [shareButton(), favouriteButton(ad), reportLink("ad", ad)];
  return detailTemplate({ name: "ad", tools, blocks }, site);
}

async function readData(context, id) {
  const ad = await readAd(context, null, id);
  const { owner } = ad;
  const [rows, followerCount] = await Promise.all([
    findNewestAdsOf(context, owner.id),
    countFollows(context.db, FOLLOWERS, owner.id),
  ]);
  return {
    ad,
    seller: owner.isHidden ? undefined : { adCount: owner.adCount, followerCount },
    // Their owner is the ad's.
    sellerAds: rows.map((row) => Object.assign(toAd(row, context.now()), { owner: undefined })),
  };
}

export async function adPage(context, id, request) {
  const data = redact(await readData(context, id));
  const { ad } = data;
  const isSold = ad.status === "sold";
  if (!isSold) context.visits.countView(request, ad, { isPage: true });
  return {
    path: `/ilan/${id}`,
    isUnlisted: isSold,
    title: isSold ? `${TEXT.sold}: ${ad.title}` : ad.title,
    description: [priceWithUnit(ad, "/"), placeName(ad), ad.description].join(" · "),
    imageUrl: ad.photos[0] ?? `${drawingUrlOf(ad)}?preview`,
    structuredData: (origin) => productOf(ad, origin),
    data,
    isInFirstScript: true,
    body: (site) => body(data, site, context.now()),
  };
}
