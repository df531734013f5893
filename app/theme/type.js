import { CRAMPED_TYPE_SCALE, TYPE_SCALE } from "@tarim-agi/rules/metrics";

import { FONTS, textSize } from "./fonts";

/** The style of each size of text, at a text size chosen in the settings. */
export const typeAt = (textScale, isCramped) =>
  Object.fromEntries(
    Object.entries(isCramped ? CRAMPED_TYPE_SCALE : TYPE_SCALE).map(([name, [size, lineHeight, weight]]) => [
      name,
      { fontSize: textSize(size, textScale), lineHeight: textSize(lineHeight, textScale), ...FONTS[weight] },
    ]),
  );
