import { describeLot, describePrice } from "@tarim-agi/rules/adWording";
import { timeAgo } from "@tarim-agi/rules/dates";
import { placeName } from "@tarim-agi/rules/places";
import { WORDING } from "@tarim-agi/rules/wording";

import { html } from "./html.js";
import { drawing, icon, iconButton, photo, tag } from "./parts.js";

export const favouriteButton = ({ title }) =>
  iconButton("heart-outline", WORDING.favourite(title), "disc for-visitors");

export function priceLine(ad) {
  const { rent, amount, per, comparable } = describePrice(ad);
  return html`<p class="price">
    ${rent && html`<b>${rent}</b>`}<strong>${amount}</strong>${per && html`<span>/ ${per}</span>`}
    ${comparable && html`<span>(${comparable})</span>`}
  </p>`;
}

export function adCard(ad, now) {
  const { quantity, terms } = describeLot(ad);
  return html`<li class="card">
    <a class="panel" href="/ilan/${ad.id}">
      <div class="cover">${ad.photos[0] ? photo(ad.photos[0]) : drawing(ad)}${quantity && tag(quantity)}</div>
      <div class="details">
        <h3>${ad.title}</h3>
        <div class="fill">${priceLine(ad)}<b>${terms.join(" · ")}</b></div>
        <small class="place">${icon("location-outline")}${placeName(ad)}</small>
        <small>${timeAgo(ad.publishedAt, now)}</small>
      </div>
    </a>
    ${favouriteButton(ad)}
  </li>`;
}
