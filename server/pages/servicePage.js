import { categoryOf } from "@tarim-agi/rules/categories";
import { coversCountry, provincesIn } from "@tarim-agi/rules/serviceArea";

import { listServices, readService } from "#server/services/reading.js";

import { redact } from "./redaction.js";
import { partyOf } from "./structuredData.js";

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

async function readData(context, id) {
  const service = await readService(context, null, id);
  return { service, services: await listServices(context, null, { owner: service.ownerId }) };
}

export async function servicePage(context, id) {
  const data = redact(await readData(context, id));
  const { service } = data;
  return {
    path: `/hizmet/${id}`,
    title: service.title,
    description: `${service.owner.displayName} · ${service.description}`,
    imageUrl: service.owner.photoUrl,
    structuredData: (origin) => serviceOf(service, origin),
    data,
  };
}
