// Draws the app's icons from one leaf: `node scripts/icons.js`. The results are committed.
import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { APP } from "./lib/run.js";

const GREEN = "#047857";
const LEAF = `<path d="M27 25c26-1 47 9 47 33 0 5-1 9-3 12-4 3-9 5-15 5-21 0-30-21-29-50z" fill="#fff"/><path d="M41 43c9 14 20 24 36 34" fill="none" stroke="${GREEN}" stroke-width="3.5" stroke-linecap="round"/><path d="M70.500 72.800 78 77.600" stroke="#fff" stroke-width="4" stroke-linecap="round"/>`;

const drawing = (content) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
const square = drawing(`<rect width="100" height="100" fill="${GREEN}"/>${LEAF}`);
// Android crops an adaptive icon to its middle.
const bare = drawing(`<g transform="translate(14 14) scale(.72)">${LEAF}</g>`);

const render = (svg, side, file) =>
  sharp(Buffer.from(svg), { density: side }).resize(side).png({ palette: true }).toFile(path.join(APP, file));

await render(square, 1024, "assets/icon.png");
await render(bare, 1024, "assets/leaf.png");
await render(square, 192, "public/icon-192.png");
await render(square, 512, "public/icon-512.png");
await writeFile(
  path.join(APP, "public/favicon.svg"),
  drawing(`<rect width="100" height="100" rx="24" fill="${GREEN}"/>${LEAF}`),
);
