import { readFile } from "node:fs/promises";

import { initWasm, Resvg } from "@resvg/resvg-wasm";
import { productOf, PRODUCTS } from "@tarim-agi/rules/catalogue/products";

// Drawings from Microsoft's Fluent Emoji (MIT). Phones and chat apps get them as PNG, which they all
// show. sharp does not render them, since its SVG decoder stays closed to keep uploads away from it.

const CATEGORY_DRAWINGS = {
  1: "sheaf-of-rice",
  2: "beans",
  3: "leafy-green",
  4: "red-apple",
  5: "chestnut",
  6: "olive",
  7: "sunflower",
  8: "glass-of-milk",
  9: "egg",
  10: "honey-pot",
  11: "cow",
  12: "herb",
  13: "seedling",
  14: "potted-plant",
  15: "tractor",
  16: "basket",
  17: "field",
};

// The set has no farmland.
const FIELD = `<clipPath id="frame"><rect x="2" y="2" width="28" height="28" rx="3"/></clipPath><g clip-path="url(#frame)">
  <path fill="#AEDDFF" d="M0 0h32v16H0z"/><circle cx="23" cy="8" r="3" fill="#FCD53F"/>
  <path fill="#44911B" d="M0 15q7-7 16-1q8-3 16 0v3H0z"/><path fill="#A56953" d="M0 15h32v17H0z"/>
  <path fill="#86D72F" d="M15 15h2l2 17h-6zM10.5 15h2L8 32H1zM19.5 15h2L31 32h-7zM6 15h2l-8 12v-7zM24 15h2l6 5v7z"/></g>`;

// Each drawing fills a square of 32.
const LAYOUTS = {
  plain: (body) => `viewBox="0 0 32 32" width="320" height="320">${body}`,
  // Chat apps crop a preview to its middle square, and put any colour behind a transparent one.
  preview: (body) =>
    `viewBox="-26 -6 84 44" width="1260" height="660"><rect x="-26" y="-6" width="84" height="44" fill="#ECFDF5"/>${body}`,
};

/** The name of the drawing for a product's or a category's id, or undefined. */
export function drawingOf(id) {
  const product = productOf(id);
  if (product) return product.picture ?? CATEGORY_DRAWINGS[product.categoryId];
  return Object.hasOwn(CATEGORY_DRAWINGS, id) ? CATEGORY_DRAWINGS[id] : undefined;
}

const readOfPackage = (file) => readFile(new URL(import.meta.resolve(file)));

/** Starts the renderer, and returns the SVG of those few drawings in the set that are used. */
async function load() {
  await initWasm(readOfPackage("@resvg/resvg-wasm/index_bg.wasm"));
  const { icons } = JSON.parse(await readOfPackage("@iconify-json/fluent-emoji-flat/icons.json"));
  const used = [...Object.keys(CATEGORY_DRAWINGS), ...PRODUCTS.map(({ id }) => id)].map(drawingOf);
  return new Map(used.map((name) => [name, name === "field" ? FIELD : icons[name].body]));
}

let loading;
const rendered = new Map();

/** A drawing as SVG, in the layout "plain" or "preview". */
export async function svgOf(name, layout) {
  const bodies = await (loading ??= load());
  return `<svg xmlns="http://www.w3.org/2000/svg" ${LAYOUTS[layout](bodies.get(name))}</svg>`;
}

/** The same as a PNG. Each is rendered once. */
export async function renderDrawing(name, layout) {
  const source = await svgOf(name, layout);
  const key = `${layout}/${name}`;
  if (!rendered.has(key)) {
    const svg = new Resvg(source);
    const image = svg.render();
    rendered.set(key, Buffer.from(image.asPng()));
    image.free();
    svg.free();
  }
  return rendered.get(key);
}
