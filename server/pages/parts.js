import { initialsOf } from "@tarim-agi/rules/initials";
import { factWidth } from "@tarim-agi/rules/metrics";
import { drawingUrlOf, thumbUrlOf } from "@tarim-agi/rules/photos";
import { badgeLabel, SAFETY_NOTE, WORDING } from "@tarim-agi/rules/wording";

import { html } from "./html.js";

// The app's components, as far as they can be read. A button has the name of the app's button, which
// is pressed in its place once the app has started.

export const icon = (name) => html`<i data-icon="${name}" aria-hidden="true"></i>`;

export const iconButton = (name, label, kind = "disc") =>
  html`<button class="round ${kind}" aria-label="${label}">${icon(name)}</button>`;

export const iconLink = (name, label, href) =>
  html`<a class="round disc" href="${href}" aria-label="${label}" rel="nofollow">${icon(name)}</a>`;

export const shareButton = () => iconButton("share-social-outline", WORDING.share);

export const reportLink = (kind, { id }) =>
  iconLink("flag-outline", WORDING.report, `/hesap/sikayet/${kind}/${id}`);

export const tag = (label, { start, end, tone } = {}) =>
  html`<span class="tag ${tone}">${start && icon(start)}${label}${end && icon(end)}</span>`;

export const notice = ({ title, message }, tone = "muted", name = "information-circle-outline") =>
  html`<aside class="notice ${tone}">
    ${icon(name)}
    <p>${title && html`<b>${`${title} `}</b>`}${message}</p>
  </aside>`;

export const safetyNote = () => notice(SAFETY_NOTE, "muted", "shield-outline");

/** Each fact is `{ icon, label, value }`. */
export const facts = (list, layout) =>
  html`<dl class="panel facts ${layout}">
    ${list.map(
      (fact) =>
        html`<div style="--least:${factWidth(fact.value)}">
          <dt>${icon(fact.icon)}${fact.label}</dt>
          <dd>${fact.value}</dd>
        </div>`,
    )}
  </dl>`;

export const passage = (title, text) =>
  html`<section class="passage">
    <h2>${title}</h2>
    <p>${text}</p>
  </section>`;

// Always the small version: the app's script needs the line more than a sharper picture does.
export const photo = (url, alt = "") =>
  html`<img class="photo" src="${thumbUrlOf(url)}" alt="${alt}" loading="lazy" />`;

export const drawing = (goods) =>
  html`<img class="drawing" src="${drawingUrlOf(goods)}" alt="" loading="lazy" />`;

const avatar = ({ photoUrl, displayName }) =>
  html`<span class="avatar" aria-hidden="true"
    >${photoUrl ? photo(photoUrl) : initialsOf(displayName)}</span
  >`;

/** A person's name over a line about them, linked to their page unless that is hidden. */
export function personLink(person, about, end) {
  const content = html`${avatar(person)}<span class="fill"
      ><b>${person.displayName}</b><small>${about}</small></span
    >`;
  return person.isHidden
    ? html`<div class="person">${content}</div>`
    : html`<a class="person" href="/profil/${person.id}">${content}${end}</a>`;
}

export function badge(person) {
  if (!person.verified) return null;
  const label = badgeLabel(person);
  if (person.isHidden) return tag(label, { start: "shield-checkmark" });
  return html`<button class="badge" aria-label="${WORDING.explainBadge(label)}">
    ${tag(label, { start: "shield-checkmark", end: "chevron-forward" })}
  </button>`;
}

export const contactButtons = () =>
  html`<div class="actions">
    <button class="button soft">${icon("logo-whatsapp")}${WORDING.whatsApp}</button>
    <button class="button primary">${icon("call")}${WORDING.call}</button>
  </div>`;
