import { APP_NAME, TABS, WORDING } from "@tarim-agi/rules/wording";

import { html } from "./html.js";
import { icon, iconButton } from "./parts.js";

const tabLink =
  (active) =>
  ({ path, title, tab }) =>
    path === active.path
      ? html`<a href="/${path}" aria-current="page">${icon(tab.activeIcon)}${title}</a>`
      : html`<a href="/${path}">${icon(tab.icon)}${title}</a>`;

/** What surrounds a screen. The menu is a bar beneath a list, and a rail beside anything on a wide screen. */
const frame = ({ name, tab, site }, screen) => html`
  ${site.isDemo && html`<p class="banner">${icon("flask-outline")}${WORDING.demo}</p>`}
  <div class="frame ${name}">
    <main>${screen}</main>
    <nav aria-label="${WORDING.mainMenu}">
      <p class="brand">${icon("leaf")}${APP_NAME}</p>
      ${Object.values(TABS).map(tabLink(tab))}
      <a class="button primary" href="/ilan-ver" rel="nofollow">${icon("add")}${WORDING.publish}</a>
    </nav>
  </div>
`;

/**
 * One record. `blocks` are `[side, markup]` in a phone's order. On a wide screen the sides "lead" and
 * "aside" stand next to each other, with "below" beneath them.
 */
export function detailTemplate({ name, tab = TABS.market, title, tools, blocks }, site) {
  const side = (wanted) =>
    html`<div class="${wanted}">
      ${blocks.map(([where, markup], order) => where === wanted && markup && html`<div class="block" style="order:${order}">${markup}</div>`)}
    </div>`;

  return frame(
    { name: `detail ${name}`, tab, site },
    html`
      <header class="column">
        ${iconButton("chevron-back", WORDING.back)}
        <div class="fill">${title && html`<h1>${title}</h1>`}</div>
        ${tools}
      </header>
      <div class="scroll">
        <article class="column">
          <div class="sides">${side("lead")}${side("aside")}</div>
          ${side("below")}
        </article>
      </div>
    `,
  );
}

const emptyList = ({ tab }, { title, message }) =>
  html`<div class="empty">
    <span class="symbol">${icon(tab.icon)}</span>
    <h2>${title}</h2>
    <p>${message}</p>
  </div>`;

/** A tab's list, under its `search` form and `header`. */
export function listTemplate({ tab, tools, search, header, items, empty }, site) {
  return frame(
    { name: "list", tab, site },
    html`
      <header class="column">
        <h1 class="fill">${tab.title}</h1>
        ${tools}
      </header>
      <div class="column search">${search}</div>
      <div class="scroll">
        <div class="column">
          ${header}
          ${
            items.length > 0
              ? html`<ul class="grid">
                  ${items}
                </ul>`
              : emptyList(tab, empty)
          }
        </div>
      </div>
    `,
  );
}
