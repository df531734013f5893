import { FONTS, textSize } from "./fonts";
import { TYPE_SCALE } from "./metrics";

/** The style of each size of text, at a text size chosen in the settings. */
export const typeAt = (textScale) =>
  Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([name, [size, lineHeight, weight]]) => [
      name,
      { fontSize: textSize(size, textScale), lineHeight: textSize(lineHeight, textScale), ...FONTS[weight] },
    ]),
  );
