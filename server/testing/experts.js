import { DISTRICTS } from "@tarim-agi/rules/places";

export const sampleService = (changes) => ({
  title: "Toprak analizi ve gübre programı",
  categoryId: 103,
  description: "Tarlanızdan örnek alır, sonuca göre gübreleme programı hazırlarım.",
  areaProvinceIds: [42],
  ...changes,
});

export async function sampleRequest(expert, changes) {
  const { url } = await expert.ok.upload(undefined, "document");
  return { profession: "Ziraat Mühendisi", documentUrl: url, ...changes };
}

export async function applyForBadge(expert, changes) {
  return expert.ok.post("/verification-requests", await sampleRequest(expert, changes));
}

export async function grantBadge(moderator, expert, changes) {
  const { id } = await applyForBadge(expert, changes);
  await moderator.ok.post(`/moderation/verification-requests/${id}/approve`);
}

/** A district by any whole number, as a profile's place. */
export function nthPlace(number) {
  const { id, provinceId } = DISTRICTS[number % DISTRICTS.length];
  return { provinceId, districtId: id };
}

/** The textbook formula, written apart from the product's own so that it can check it. */
export function referenceKm(from, to) {
  const [a, b, across] = [from.lat, to.lat, to.lng - from.lng].map((degrees) => (degrees / 180) * Math.PI);
  const h = (1 - Math.cos(b - a)) / 2 + (Math.cos(a) * Math.cos(b) * (1 - Math.cos(across))) / 2;
  return 12_742 * Math.atan2(Math.sqrt(h), Math.sqrt(1 - h));
}

/** The ids of `items`, nearest first and by owner and id where they are equally near. */
export function nearestIds(items, point, pointOf = (item) => item) {
  const km = (item) => referenceKm(point, pointOf(item));
  const key = ({ ownerId = "", id }) => ownerId + id;
  return items.toSorted((a, b) => km(a) - km(b) || (key(a) < key(b) ? -1 : 1)).map(({ id }) => id);
}
