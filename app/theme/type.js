import { FONTS, textSize } from "./fonts";
import { TYPE_SCALE } from "./metrics";

export const TYPE = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, [size, lineHeight, weight]]) => [
    name,
    { fontSize: textSize(size), lineHeight: textSize(lineHeight), ...FONTS[weight] },
  ]),
);
