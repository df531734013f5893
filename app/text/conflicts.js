import { AD_WORDING } from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { describeHours, HOURS_WORDING } from "@tarim-agi/rules/hoursWording";
import { formatPhone } from "@tarim-agi/rules/phone";
import { districtOf, placeName, provinceOf } from "@tarim-agi/rules/places";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";

import { ACCOUNT } from "./account";

export const CONFLICT = {
  question: {
    title: "Hangisi kalsın?",
    message: "Siz değiştirirken aynı bilgi başka bir yerde de değiştirilmiş.",
    confirmLabel: "Buradakini kaydet",
    declineLabel: "Kayıtlı olan kalsın",
  },
  mine: "Buradaki",
  theirs: "Kayıtlı olan",
  empty: "Boş",
  productOfTitle: "Başlıkta yazan",
};

const categoryName = (id) => categoryOf(id).name;
const listOf = (nameOf) => (ids) => ids.map(nameOf).join(", ");

// A field's label, and how its value reads where that is not as it is stored.
const FIELDS = {
  ...Object.fromEntries(
    Object.entries(AD_WORDING).map(([name, { label, format }]) => [name, [label, format]]),
  ),
  body: ["Yazı", (html) => html.replace(/(?:<\/?(?:p|br|strong|em|a|ul|ol|li)\b[^<>]*>)+/g, " ").trim()],
  districtId: ["Yer", (districtId) => placeName({ ...districtOf(districtId), districtId })],
  photos: ["Fotoğraflar", (urls) => urls],
  priceNote: ["Ücret"],
  areaProvinceIds: ["Hizmet verilen iller", listOf((id) => provinceOf(id).name)],
  areaDistrictIds: ["Gidilen ilçeler", listOf((id) => districtOf(id).name)],
  hours: [HOURS_WORDING.hours, describeHours],
  onCall: [HOURS_WORDING.onCall, (isOn) => (isOn ? "Evet" : "Hayır")],
  type: [ACCOUNT.form.type, (type) => TYPE_NAMES[type]],
  displayName: ["Ad"],
  photoUrl: [ACCOUNT.form.photo, (url) => [url]],
  interests: [ACCOUNT.form.interests, listOf(categoryName)],
  profession: [ACCOUNT.form.profession],
  phone: [ACCOUNT.form.phone, formatPhone],
  website: [ACCOUNT.form.website],
  theme: [ACCOUNT.theme.title, (theme) => ACCOUNT.theme[theme]],
};

/** A field's `label`, and a `format` that returns a value as text or as a list of photos. */
export function describeField(name) {
  const [label = "Bilgi", read = String] = FIELDS[name] ?? [];
  return { label, format: (value) => (value === null || value.length === 0 ? CONFLICT.empty : read(value)) };
}
