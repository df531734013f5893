import { readFileSync } from "node:fs";

import * as metrics from "@tarim-agi/rules/metrics";
import { PALETTES } from "@tarim-agi/rules/palettes";

// A page holds its own styles and script: on a weak signal, each further request costs half a second.

const read = (name) =>
  readFileSync(new URL(`browser/${name}`, import.meta.url), "utf8").replace(
    /\/\*.*?\*\/|^\s*\/\/[^\n]*|^\s+/gms,
    "",
  );

const variables = (values, prefix = "", format = String) =>
  Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}:${format(value)};`)
    .join("");

const px = (length) => `${length}px`;
const font = ([size, lineHeight, weight]) =>
  `${weight === "bold" ? 800 : 400} ${size / 16}rem/${lineHeight / 16}rem Inter,system-ui,sans-serif`;
const colours = (scheme) => `color-scheme:${scheme};${variables(PALETTES[scheme])}`;

const { GUTTER, GAP, TOUCH_TARGET, CONTROL_HEIGHT, RAIL_WIDTH, RADIUS, MAX_WIDTH, TYPE_SCALE, WIDE_FROM } =
  metrics;
const LENGTHS = { gutter: GUTTER, gap: GAP, target: TOUCH_TARGET, control: CONTROL_HEIGHT, rail: RAIL_WIDTH };

// A container's rem follows the chosen text size, which a media query's does not.
const CRAMPED_WIDTH = `calc(${metrics.CRAMPED_BELOW.fixed}px + ${metrics.CRAMPED_BELOW.text / 16}rem)`;
const TWO_CARDS_WIDTH = `calc(2*max(150px,7.97rem) + ${2 * GUTTER + GAP}px)`;
const ROWS = read("rows.css");

export const STYLES = [
  `#page{${colours("light")}${variables(LENGTHS, "", px)}${variables(RADIUS, "radius-", px)}`,
  `${variables(MAX_WIDTH, "width-", px)}${variables(TYPE_SCALE, "font-", font)}}`,
  `[data-scheme=dark] #page{${colours("dark")}}`,
  ...["parts.css", "list.css", "detail.css", "prices.css"].map(read),
  `@container (width<${CRAMPED_WIDTH}){.frame{${variables(metrics.CRAMPED_TYPE_SCALE, "font-", font)}}${read("cramped.css")}}`,
  `@container (width>=${CRAMPED_WIDTH}){${ROWS.replaceAll(".grid", "[data-ad-layout=list] .grid")}`,
  `@container (width<${TWO_CARDS_WIDTH}){${ROWS}}}`,
  `@media(min-width:${WIDE_FROM}px){${read("wide.css")}}`,
]
  .join("")
  .replace(/\n/g, " ")
  .replace(/([{};:,]) | (?=\{)/g, "$1");

export const INLINE_SCRIPT = read("early.js");
