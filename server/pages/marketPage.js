import { listAds } from "#server/ads/reading.js";
import { summariseMarket } from "#server/ads/summary.js";

import { redact } from "./redaction.js";

// What advertisers and social networks add to a link. Any other parameter may be a filter.
const TRACKING = /^utm_|clid$|^igsh/;

const HEAD = {
  path: "/pazar",
  title: "Pazar",
  description:
    "Çiftçilerin güncel ilanları: tahıl, sebze, meyve, hayvan, yem ve makine. Üreticiyi doğrudan arayın; komisyon yok.",
};

const itemListOf = (ads, origin) => ({
  "@type": "ItemList",
  itemListElement: ads.map(({ id }, index) => ({
    "@type": "ListItem",
    position: index + 1,
    url: `${origin}/ilan/${id}`,
  })),
});

/** The market's first page. The app draws a filtered one by itself. */
export async function marketPage(context, query) {
  if (!Object.keys(query).every((name) => TRACKING.test(name))) return HEAD;

  const [ads, summary] = await Promise.all([listAds(context, null, {}), summariseMarket(context, null, {})]);
  const data = redact({ ads, summary });
  return { ...HEAD, structuredData: (origin) => itemListOf(data.ads.items, origin), data };
}
