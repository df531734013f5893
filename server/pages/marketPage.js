import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { SEARCH_LIMITS } from "@tarim-agi/rules/limits";
import { MARKET_WORDING as TEXT } from "@tarim-agi/rules/marketWording";
import { TABS, WORDING } from "@tarim-agi/rules/wording";

import { listAds } from "#server/ads/reading.js";
import { summariseMarket } from "#server/ads/summary.js";

import { adCard } from "./adParts.js";
import { html } from "./html.js";
import { drawing, icon, iconButton, iconLink } from "./parts.js";
import { redact } from "./redaction.js";
import { listTemplate } from "./templates.js";

// What advertisers and social networks add to a link. Any other parameter may be a filter.
const TRACKING = /^utm_|clid$|^igsh/;

const HEAD = {
  path: "/pazar",
  title: TABS.market.title,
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

const TOOLS = [
  html`<a class="button small plain" href="/fiyatlar">${icon("stats-chart-outline")}${TEXT.prices}</a>`,
  iconLink("notifications-outline", WORDING.inbox, "/bildirimler"),
];

const SEARCH = html`
  <form role="search" action="/pazar">
    ${icon("search-outline")}
    <input
      name="ara"
      aria-label="${TEXT.search}"
      placeholder="${TEXT.search}"
      maxlength="${SEARCH_LIMITS.length}"
      enterkeyhint="search"
      autocomplete="off"
    />
  </form>
  ${iconButton("options-outline", TEXT.filters, "filled")}
`;

const tile = (picture, name) => html`<button><span>${picture}</span>${name}</button>`;

const TILES = html`<div class="strip tiles">
  ${tile(icon("apps"), TEXT.allCategories)}
  ${categoriesOfKind("product").map(({ id, name }) => tile(drawing({ categoryId: id }), TEXT.shortCategories[id] ?? name))}
</div>`;

function body({ ads, summary }, site, now) {
  const order = TEXT.newest;
  const header = html`${TILES}
    <div class="totals">
      <p class="note fill">${TEXT.count(summary)}</p>
      <button class="button small plain" aria-label="${TEXT.sortedBy(order)}">
        ${icon("swap-vertical")}${order}
      </button>
    </div>`;
  const items = ads.items.map((ad) => adCard(ad, now));
  return listTemplate(
    { tab: TABS.market, tools: TOOLS, search: SEARCH, header, items, empty: TEXT.none },
    site,
  );
}

/** The market's first page. The app draws a filtered one by itself. */
export async function marketPage(context, query) {
  if (!Object.keys(query).every((name) => TRACKING.test(name))) return HEAD;

  const [ads, summary] = await Promise.all([listAds(context, null, {}), summariseMarket(context, null, {})]);
  const data = redact({ ads, summary });
  return {
    ...HEAD,
    structuredData: (origin) => itemListOf(data.ads.items, origin),
    data,
    isInFirstScript: true,
    body: (site) => body(data, site, context.now()),
  };
}
