import { tidyLine } from "@tarim-agi/rules/text";
import { APP_NAME, documentTitle } from "@tarim-agi/rules/wording";

import { readSite } from "#server/platform/site.js";

import { INLINE_SCRIPT, STYLES } from "./assets.js";
import { gzipAfter } from "./compression.js";
import { serialiseData } from "./data.js";
import { html, jsonScript, trusted } from "./html.js";

/**
 * What the server knows about an address. Every part may be left out.
 *
 * @typedef {object} Page
 * @property {string} path Its canonical address. Without one it is not indexed.
 * @property {boolean} isUnlisted Keeps it out of search engines even so.
 * @property {string} title
 * @property {string} description
 * @property {string} imageUrl For the preview of a link.
 * @property {(origin) => object} structuredData A schema.org item.
 * @property {object} data The responses that its screen would fetch, by their names in data.js.
 * @property {boolean} isInFirstScript Whether the app can draw that screen without its on-demand files.
 * @property {(site) => *} body Markup that is shown until the app has drawn that screen.
 */

const ABOUT_THE_APP = "Üreticiden doğrudan alın, uzmana kolayca ulaşın. Her şey ücretsiz.";

const summarise = (text) =>
  tidyLine(text.slice(0, 400)).replace(/^(.{1,160}) .*/u, (whole, start) =>
    whole.length > 160 ? `${start}…` : whole,
  );

function head({ path, isUnlisted, title, description = ABOUT_THE_APP, imageUrl, structuredData }, origin) {
  const summary = summarise(description);
  const url = path && origin + path;
  const preview = {
    site_name: APP_NAME,
    locale: "tr_TR",
    type: "website",
    title: title ?? APP_NAME,
    description: summary,
    url,
    image: origin + (imageUrl ?? "/icon-512.png"),
  };
  const item = structuredData && { "@context": "https://schema.org", url, ...structuredData(origin) };

  return html`
    <title>${documentTitle(title)}</title>
    <meta name="description" content="${summary}" />
    ${url && html`<link rel="canonical" href="${url}" />`}
    ${(!url || isUnlisted) && html`<meta name="robots" content="noindex" />`}
    ${Object.entries(preview).map(([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`)}
    ${item && jsonScript("application/ld+json", JSON.stringify(item))}
  `;
}

const ASSETS = `<style id="page-styles">${STYLES}</style><script>${INLINE_SCRIPT}</script>`;

// Half a page would jump when the rest arrives, so it shows only once it is whole.
const REVEAL = trusted("<style>#page{display:flex}</style>");

// A browser does not fetch a script of this type. The app does, once it has drawn its first screen.
const holdBackForms = (shell) => shell.replaceAll("<script data-forms", '<script type="text/plain"');

/**
 * Returns a function that writes a `Page` into the app's HTML file. That gives the document as a `start`,
 * which many pages share, and the `rest`, with a function for the `gzip` of both.
 */
export function documentWriter(shell) {
  const [top, middle, bottom] = shell.split(/(?=<\/head>|<div id="root">)/);
  const starts = new Map();

  function startOf({ body, isInFirstScript }) {
    const key = [!body, !isInFirstScript].join();
    if (!starts.has(key)) {
      const frame = isInFirstScript ? holdBackForms(top) : top;
      const start = frame.replace(/<title>.*?<\/title>/, () => (body ? ASSETS : ""));
      starts.set(key, { start, gzipWith: gzipAfter(start) });
    }
    return starts.get(key);
  }

  return (page, request) => {
    const site = readSite(request);
    const { body, data } = page;
    const { start, gzipWith } = startOf(page);
    const rest = String(html`
      ${head(page, site.publicUrl)}${trusted(middle)}
      ${body && html`<div id="page">${body(site)}${REVEAL}</div>`}
      ${data && jsonScript("application/json", serialiseData({ ...data, site }))}${trusted(bottom)}
    `);
    return { start, rest, gzip: () => gzipWith(rest) };
  };
}
