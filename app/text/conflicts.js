import { categoryOf } from "@tarim-agi/rules/categories";
import { formatLira } from "@tarim-agi/rules/money";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { formatPhone } from "@tarim-agi/rules/phone";
import { districtOf, placeName, provinceOf } from "@tarim-agi/rules/places";
import { UNIT_NAMES } from "@tarim-agi/rules/units";

import { ACCOUNT } from "./account";
import { AD_EDITOR } from "./ownAds";
import { TYPE_NAMES } from "./people";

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
};

const categoryName = (id) => categoryOf(id).name;
const listOf = (nameOf) => (ids) => ids.map(nameOf).join(", ");

// A field's label, and how its value reads where that is not as it is stored. An ad's field that
// is missing here keeps its label from the editor.
const FIELDS = {
  title: ["Başlık"],
  description: ["Açıklama"],
  body: ["Yazı", (html) => html.replace(/(?:<\/?(?:p|br|strong|em|a|ul|ol|li)\b[^<>]*>)+/g, " ").trim()],
  categoryId: ["Kategori", categoryName],
  districtId: ["Yer", (districtId) => placeName({ ...districtOf(districtId), districtId })],
  photos: ["Fotoğraflar", (urls) => urls],
  price: ["Fiyat", formatLira],
  unit: ["Birim", (unit) => UNIT_NAMES[unit]],
  quantity: ["Miktar", formatDecimal],
  priceNote: ["Ücret"],
  areaProvinceIds: ["Hizmet verilen iller", listOf((id) => provinceOf(id).name)],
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
  const [label = AD_EDITOR[name] ?? "Bilgi", read = String] = FIELDS[name] ?? [];
  return { label, format: (value) => (value === null || value.length === 0 ? CONFLICT.empty : read(value)) };
}
