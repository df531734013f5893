// The web build cuts the fonts down to the letters and icons in use, and links them in this file.
import "#/generated/fonts.css";

const fontFamily = "Inter, system-ui, sans-serif";

export const FONTS = {
  regular: { fontFamily, fontWeight: "400" },
  semibold: { fontFamily, fontWeight: "600" },
  bold: { fontFamily, fontWeight: "800" },
};

/** In rem, so that text follows the browser's font size. */
export const textSize = (points) => `${points / 16}rem`;

const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
export const useFontScale = () => fontScale;

export const useAppFonts = () => true;
