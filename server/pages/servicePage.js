import { categoryOf } from "@tarim-agi/rules/categories";
import { availabilityTags } from "@tarim-agi/rules/hoursWording";
import { placeName } from "@tarim-agi/rules/places";
import { coversCountry, provincesIn } from "@tarim-agi/rules/serviceArea";
import {
  areaAndPrice,
  CATEGORY_ICONS,
  OTHER_SERVICES_SHOWN,
  professionOf,
  SERVICE_WORDING as TEXT,
  serviceFacts,
} from "@tarim-agi/rules/serviceWording";
import { TABS } from "@tarim-agi/rules/wording";

import { readService } from "#server/services/reading.js";
import { toService } from "#server/services/records.js";

import { html } from "./html.js";
import { findListedServicesOf } from "./ownerQueries.js";
import {
  badge,
  contactButtons,
  facts,
  icon,
  notice,
  passage,
  personLink,
  reportLink,
  safetyNote,
  shareButton,
  tag,
} from "./parts.js";
import { redact } from "./redaction.js";
import { partyOf } from "./structuredData.js";
import { detailTemplate } from "./templates.js";

const serviceOf = ({ title, description, categoryId, areaProvinceIds, owner }, origin) => ({
  "@type": "Service",
  name: title,
  description,
  serviceType: categoryOf(categoryId).name,
  provider: partyOf(owner, origin),
  areaServed: coversCountry(areaProvinceIds)
    ? { "@type": "Country", name: "Türkiye" }
    : provincesIn(areaProvinceIds).map(({ name }) => ({ "@type": "AdministrativeArea", name })),
});

const heading = ({ title, categoryId }) =>
  html`<div class="heading">
    <span class="symbol">${icon(CATEGORY_ICONS[categoryId])}</span>
    <div class="fill">
      <b>${categoryOf(categoryId).name}</b>
      <h1>${title}</h1>
    </div>
  </div>`;

const summaryCard = (service) =>
  html`<a class="panel tight" href="/hizmet/${service.id}">
    ${tag(categoryOf(service.categoryId).name, { start: CATEGORY_ICONS[service.categoryId] })}
    <b>${service.title}</b>
    <p class="note">${areaAndPrice(service)}</p>
  </a>`;

function expertCard(expert, moment) {
  const about = html`${!expert.verified && html`<span>${professionOf(expert)}</span>`}${placeName(expert)}`;
  const tags = [
    badge(expert),
    ...availabilityTags(expert, moment).map(({ label, icon, tone }) => tag(label, { start: icon, tone })),
  ];
  return html`<div class="panel expert">
    ${personLink(expert, about, icon("chevron-forward"))}
    ${tags.some(Boolean) && html`<div class="tags">${tags}</div>`}
  </div>`;
}

function body({ service, services }, site, moment) {
  const { owner } = service;
  const others = services.items.filter(({ id }) => id !== service.id).slice(0, OTHER_SERVICES_SHOWN);
  const blocks = [
    ["lead", heading(service)],
    ["aside", expertCard(owner, moment)],
    ["lead", facts(serviceFacts(service))],
    ["lead", passage(TEXT.description, service.description)],
    ["aside", owner.hasPhone && contactButtons()],
    ["aside", owner.hasPhone ? safetyNote() : notice({ message: TEXT.noPhone })],
    [
      "lead",
      others.length > 0 &&
        html`<section class="stack">
          <h2>${TEXT.others}</h2>
          ${others.map(summaryCard)}
        </section>`,
    ],
  ];
  const tools = [shareButton(), reportLink("service", service)];
  return detailTemplate({ name: "service", tab: TABS.experts, tools, blocks }, site);
}

async function readData(context, id) {
  const service = await readService(context, null, id);
  const rows = await findListedServicesOf(context.db, { ownerId: service.ownerId });
  // An expert may keep no more services than one page of the API holds.
  return { service, services: { items: rows.map(toService), nextPage: null } };
}

export async function servicePage(context, id, request) {
  const data = redact(await readData(context, id));
  const { service } = data;
  context.visits.countView(request, service, { isPage: true });
  return {
    path: `/hizmet/${id}`,
    title: service.title,
    description: `${service.owner.displayName} · ${service.description}`,
    imageUrl: service.owner.photoUrl,
    structuredData: (origin) => serviceOf(service, origin),
    data,
    body: (site) => body(data, site, context.now()),
  };
}
