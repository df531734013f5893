import { categoriesOfKind, categoryOf } from "@tarim-agi/rules/categories";
import { placeName } from "@tarim-agi/rules/places";

import { proposeProfile } from "#/screens/welcome/proposals";

test("set-up proposes the device's district, else the province that the visitor picked", () => {
  const placeAt = (point) => placeName(proposeProfile({ point, provinceId: 7 }));
  expect(placeAt({ lat: 37.51, lng: 34.05 })).toBe("Konya / Ereğli");
  expect(placeAt({ lat: 52.52, lng: 13.4 })).toBe("Antalya");
  expect(placeAt(null)).toBe("Antalya");
});

test("every category of a listing proposes a forum", () => {
  for (const { id } of ["product", "service"].flatMap(categoriesOfKind))
    expect(categoryOf(proposeProfile({ categoryId: id }).interests[0]).kind).toBe("forum");
});
