import { FONTS, textSize } from "./fonts";

const sized = (size, lineHeight, weight = "regular") => ({
  fontSize: textSize(size),
  lineHeight: textSize(lineHeight),
  ...FONTS[weight],
});

export const TYPE = {
  caption: sized(12, 16),
  small: sized(14, 20),
  body: sized(16, 22),
  heading: sized(18, 24, "bold"),
  headline: sized(22, 28, "bold"),
  title: sized(26, 32, "bold"),
  price: sized(30, 38, "bold"),
};
