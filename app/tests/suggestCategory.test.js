import { categoryOf } from "@tarim-agi/rules/categories";

import { suggestCategory } from "#/screens/ads/suggestCategory";

test.each([
  ["Ekmeklik BUĞDAY", "Tahıl"],
  ["bugday samani", "Yem ve Saman"],
  ["Domates fideleri", "Tohum, Fide ve Fidan"],
  ["Salkım domates, gübre kullanılmadı", "Sebze"],
  ["Günlük, taze keçi sütü", "Süt Ürünleri"],
  ["Süt ineği", "Büyükbaş ve Küçükbaş"],
  ["Aydın kuru inciri", "Kuruyemiş ve Kuru Meyve"],
  ["Siyah İncir", "Meyve"],
  ["Süzme çam balı", "Bal ve Arı Ürünleri"],
  ["Balya ipi", undefined],
  ["", undefined],
])("the title “%s” suggests %s", (title, name) => {
  expect(categoryOf(suggestCategory(title))?.name).toBe(name);
});
