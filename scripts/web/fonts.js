import { createHash } from "node:crypto";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";

import subsetFont from "subset-font";

import { sourceFiles } from "../lib/freshness.js";
import { APP, ROOT } from "../lib/run.js";

const { resolve } = createRequire(path.join(APP, "package.json"));
const ICONS = path.join(
  path.dirname(resolve("@expo/vector-icons/package.json")),
  "build/vendor/react-native-vector-icons",
);
const INTER = path.dirname(resolve("@expo-google-fonts/inter/package.json"));

const WEIGHTS = { 400: "400Regular", 600: "600SemiBold", 800: "800ExtraBold" };
const ASCII = String.fromCodePoint(...Array.from({ length: 95 }, (_, index) => 32 + index));
// Any other letter that a user types is drawn in the system's font.
const LETTERS = `${ASCII}çÇğĞıİöÖşŞüÜâÂîÎûÛêÊé₺€©°²³·•–—‘’“”…×\u00a0`;

const FONT_FOLDER = path.join(APP, "public/fonts");
const GENERATED = path.join(APP, "generated");

const OF_EXPERTS = /^(service|hours)/;

const sharedWording = () =>
  sourceFiles(path.join(ROOT, "rules")).filter((file) => /[wW]ording\.js$/.test(file));

/** The icons whose names appear as strings in these files, each with its character. */
async function iconsIn(files) {
  const codePoints = JSON.parse(await readFile(path.join(ICONS, "glyphmaps/Ionicons.json")));
  const sources = await Promise.all(
    files.filter((file) => file.endsWith(".js")).map((file) => readFile(file, "utf8")),
  );
  const names = new Set(
    sources
      .join()
      .match(/(?<=")[a-z-]+(?=")/g)
      .filter((name) => Object.hasOwn(codePoints, name)),
  );
  return Object.fromEntries([...names].sort().map((name) => [name, String.fromCodePoint(codePoints[name])]));
}

async function fontFace({ family, weight = 400, display, file, characters, isPartial }) {
  const font = await subsetFont(await readFile(file), characters, {
    targetFormat: "woff2",
    noLayoutClosure: true,
    keepFeatures: ["kern"],
  });
  const name = `${family}-${weight}-${createHash("md5").update(font).digest("hex")}.woff2`;
  await writeFile(path.join(FONT_FOLDER, name), font);
  const range = [...characters].map((character) => `U+${character.codePointAt(0).toString(16)}`);
  return `@font-face{${isPartial ? `unicode-range:${range};` : ""}font-family:${family};font-weight:${weight};font-display:${display};src:url(/fonts/${name})}`;
}

/** Cuts Inter and Ionicons down to what the app uses. Whole, they outweigh its code. */
export async function buildFonts() {
  await rm(FONT_FOLDER, { recursive: true, force: true });
  await Promise.all([FONT_FOLDER, GENERATED].map((folder) => mkdir(folder, { recursive: true })));

  const glyphs = await iconsIn([...sourceFiles(APP), ...sharedWording()]);
  // The server's pages share the line with the app's script, so they get small files of their own
  // icons: one for the market and an ad, and one with what the other pages add.
  const pageFiles = [...sourceFiles(path.join(ROOT, "server/pages")), ...sharedWording()];
  const pageGlyphs = Object.values(await iconsIn(pageFiles));
  const marketGlyphs = Object.values(
    await iconsIn(pageFiles.filter((file) => !OF_EXPERTS.test(path.basename(file)))),
  );
  const iconSets = [
    Object.values(glyphs),
    marketGlyphs,
    pageGlyphs.filter((glyph) => !marketGlyphs.includes(glyph)),
  ];
  const faces = await Promise.all([
    ...Object.entries(WEIGHTS).map(([weight, name]) =>
      fontFace({
        family: "Inter",
        weight,
        display: "swap",
        file: path.join(INTER, name, `Inter_${name}.ttf`),
        characters: LETTERS,
      }),
    ),
    // Of two faces that have a character, the later one is used.
    ...iconSets.map((icons, index) =>
      fontFace({
        family: "Ionicons",
        display: "block",
        file: path.join(ICONS, "Fonts/Ionicons.ttf"),
        characters: icons.join(""),
        isPartial: index > 0,
      }),
    ),
  ]);

  const iconRules = Object.entries(glyphs).map(
    ([name, glyph]) => `[data-icon=${name}]::before{content:"${glyph}"}`,
  );
  await writeFile(path.join(GENERATED, "fonts.css"), [...faces, ...iconRules].join("\n"));
}
