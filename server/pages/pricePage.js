import { CHART_VIEW_BOX, drawChart } from "@tarim-agi/rules/chart";
import { drawingUrlOf } from "@tarim-agi/rules/photos";
import { provinceOf } from "@tarim-agi/rules/places";
import { chartPointOf, daysOfHistory, PRICE_WORDING as TEXT } from "@tarim-agi/rules/priceWording";

import { readPrice } from "#server/prices/reading.js";

import { html } from "./html.js";
import { drawing, icon, shareButton, tag } from "./parts.js";
import { detailTemplate } from "./templates.js";

const adsLink = ({ productName }, il) =>
  `/pazar?${new URLSearchParams({ ara: productName, ...(il && { il }), sirala: "ucuz" })}`;

const chapter = (title, about, content) =>
  html`<section class="stack chapter">
    <div>
      <h2>${title}</h2>
      <p class="note">${about}</p>
    </div>
    ${content}
  </section>`;

function today(price) {
  const { perKg } = price;
  return html`<div class="panel today">
    <div class="row">
      <div class="fill">
        <p class="note">${TEXT.now}</p>
        ${perKg ? html`<strong>${TEXT.perKg(perKg.median)}</strong>` : html`<h2>${TEXT.none}</h2>`}
      </div>
      ${drawing(price)}
    </div>
    <div>
      <p>${perKg ? TEXT.spread(perKg) : TEXT.enough}</p>
      ${perKg && html`<p class="note">${`${TEXT.source(perKg)} ${TEXT.caveat}`}</p>`}
    </div>
    <a class="button primary" href="${adsLink(price)}">${TEXT.toAds}</a>
  </div>`;
}

function chart(days, label) {
  const { ticks, ...paths } = drawChart(days.map(chartPointOf), { smallestStep: 0.01 });
  return html`<div class="chart" role="img" aria-label="${label}">
    <div class="ticks">${ticks.map((tick) => html`<small>${TEXT.history.tick(tick)}</small>`)}</div>
    <div class="fill">
      <svg viewBox="${CHART_VIEW_BOX}" preserveAspectRatio="none">
        ${["grid", "band", "line", "dots"].map((name) => html`<path data-part="${name}" d="${paths[name]}" />`)}
      </svg>
      <div class="row">
        ${[days[0], days.at(-1)].map(({ day }) => html`<small>${TEXT.history.day(day)}</small>`)}
      </div>
    </div>
  </div>`;
}

function history(price, { isDemo }) {
  const { title, legend, sample, describe, gaps, showRows } = TEXT.history;
  const days = daysOfHistory(price);
  return chapter(
    title,
    legend,
    html`<div class="panel">
      ${isDemo && tag(sample, { tone: "warning" })} ${chart(days, describe(price.history))}
      ${price.history.length < days.length && html`<p class="note">${gaps(price.history)}</p>`}
      <button class="button small neutral">${showRows}</button>
    </div>`,
  );
}

function provinces(price) {
  const { title, about, none, detail } = TEXT.provinces;
  if (price.byProvince.length === 0) return chapter(title, none);

  const dearest = Math.max(...price.byProvince.map(({ median }) => median));
  const row = (local) =>
    html`<a class="row" href="${adsLink(price, local.provinceId)}">
      <div class="fill">
        <p class="row"><b>${provinceOf(local.provinceId).name}</b><b>${TEXT.perKg(local.median)}</b></p>
        <div class="bar" style="${`width:${(100 * local.median) / dearest}%`}"></div>
        <p class="note">${detail(local)}</p>
      </div>
      ${icon("chevron-forward")}
    </a>`;
  return chapter(title, about, html`<div class="panel provinces">${price.byProvince.map(row)}</div>`);
}

function body(price, site) {
  const blocks = [
    today(price),
    price.history.length > 0 && history(price, site),
    price.perKg && provinces(price),
    html`<p class="note">${TEXT.method}</p>`,
  ].map((block) => ["lead", block]);
  return detailTemplate(
    { name: "prices", title: TEXT.productTitle(price), tools: shareButton(), blocks },
    site,
  );
}

const offersOf = ({ productName, perKg }) => ({
  "@type": "Product",
  name: productName,
  offers: {
    "@type": "AggregateOffer",
    priceCurrency: "TRY",
    lowPrice: perKg.low,
    highPrice: perKg.high,
    offerCount: perKg.count,
  },
});

export async function pricePage(context, productId) {
  const price = await readPrice(context, productId);
  const { perKg } = price;
  return {
    path: `/fiyatlar/${productId}`,
    isUnlisted: !perKg,
    title: TEXT.productTitle(price),
    description: perKg
      ? `${TEXT.now}: ${TEXT.perKg(perKg.median)}. ${TEXT.spread(perKg)} ${TEXT.caveat}`
      : `${TEXT.none}. ${TEXT.enough}`,
    imageUrl: `${drawingUrlOf(price)}?preview`,
    structuredData: perKg && (() => offersOf(price)),
    data: { price },
    body: (site) => body(price, site),
  };
}
