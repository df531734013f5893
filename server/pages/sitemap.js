import { dayAt } from "@tarim-agi/rules/days";
import { forumsFor } from "@tarim-agi/rules/forums";
import { PUBLIC_SECTIONS } from "@tarim-agi/rules/webAddresses";

import { notFound } from "#server/platform/errors.js";
import { listPrices } from "#server/prices/reading.js";

import { html } from "./html.js";
import { estimateCount, findIndexed, INDEXED } from "./sitemapQueries.js";

// A section is split by the first characters of its ids. So a file is one range of an index, keeps
// its address as records come and go, and needs nothing stored.
const RECORDS_PER_FILE = 3000;
const FIXED_PAGES = "sayfalar";

async function prefixesOf(db, section) {
  const count = await estimateCount(db, section);
  let prefixes = [""];
  while (count / prefixes.length > RECORDS_PER_FILE)
    prefixes = prefixes.flatMap((prefix) => [..."0123456789abcdef"].map((digit) => prefix + digit));
  return prefixes;
}

async function filesOf(context, name) {
  const prefixes = await prefixesOf(context.db, INDEXED[name]);
  if (prefixes.length > 1) return prefixes.map((prefix) => `${name}-${prefix}`);
  // Search engines report an empty file as an error.
  return (await findIndexed(context, INDEXED[name], "", 1)).map(() => name);
}

const xml = (root, entries) =>
  `<?xml version="1.0" encoding="UTF-8"?><${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries.join("")}</${root}>`;

export async function sitemapIndex(context, origin) {
  const files = [FIXED_PAGES];
  for (const name of Object.keys(INDEXED)) files.push(...(await filesOf(context, name)));
  return xml(
    "sitemapindex",
    files.map((file) => html`<sitemap><loc>${origin}/sitemap-${file}.xml</loc></sitemap>`),
  );
}

const fixedPaths = async (context) => [
  ...PUBLIC_SECTIONS,
  ...forumsFor().map(({ id }) => `forum/${id}`),
  ...(await listPrices(context)).items.map(({ productId }) => `fiyatlar/${productId}`),
];

async function entriesOf(context, file) {
  if (file === FIXED_PAGES) return (await fixedPaths(context)).map((path) => ({ path }));

  const [, name, prefix = ""] = /^(\w+)(?:-(\w+))?$/.exec(file) ?? [];
  const section = Object.hasOwn(INDEXED, name) && INDEXED[name];
  if (!section || !(await prefixesOf(context.db, section)).includes(prefix)) throw notFound();
  const rows = await findIndexed(context, section, prefix);
  return rows.map(({ id, changedAt }) => ({ path: `${name}/${id}`, changedAt }));
}

export async function sitemapFile(context, origin, file) {
  const toUrl = ({ path, changedAt }) =>
    html`<url
      ><loc>${`${origin}/${path}`}</loc>${changedAt && html`<lastmod>${dayAt(changedAt)}</lastmod>`}</url
    >`;
  return xml("urlset", (await entriesOf(context, file)).map(toUrl));
}

// Filters combine without end, and each combination only repeats ads that the sitemap lists.
export const robotsTxt = (origin) => `User-agent: *
Disallow: /pazar?
Disallow: /uzmanlar?
Disallow: /giris?

Sitemap: ${origin}/sitemap.xml
`;
