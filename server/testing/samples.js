import { DISTRICTS } from "@tarim-agi/rules/places";
import sharp from "sharp";

export const PASSWORD = "harman-zamani-42";

/** A place by its plate code and its district's name. */
export function place(provinceId, name) {
  return {
    provinceId,
    districtId: DISTRICTS.find((district) => district.provinceId === provinceId && district.name === name).id,
  };
}

export const KARATAY = place(42, "Karatay");
export const KUMLUCA = place(7, "Kumluca");

export const sampleAd = (changes) => ({
  title: "Ekmeklik buğday",
  categoryId: 1,
  description: "Kuru tarım, bu yılın mahsulü. Depodan teslim.",
  price: 13500,
  unit: "ton",
  ...KARATAY,
  ...changes,
});

export function samplePhoto({ width = 320, height = 240, colour = "#65a30d" } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}
