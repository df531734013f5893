// The web build cuts the fonts down to the letters and icons in use, and links them in this file.
import "#/generated/fonts.css";

import { create } from "zustand";

const fontFamily = "Inter, system-ui, sans-serif";

export const FONTS = {
  regular: { fontFamily, fontWeight: "400" },
  semibold: { fontFamily, fontWeight: "600" },
  bold: { fontFamily, fontWeight: "800" },
};

/** In rem, so that text follows the root's font size. */
export const textSize = (points) => `${points / 16}rem`;

const root = document.documentElement;

/** A percentage of the browser's own font size. server/pages/browser/early.js sets the same. */
export function applyTextScale(textScale) {
  root.style.fontSize = `${textScale * 100}%`;
}

const measureRoot = () => parseFloat(getComputedStyle(root).fontSize) / 16;
const useRootScale = create(measureRoot);
new MutationObserver(() => useRootScale.setState(measureRoot())).observe(root, {
  attributeFilter: ["style"],
});

export const useDrawnScale = () => useRootScale();

export const useAppFonts = () => true;
