import { flattenHtml } from "@tarim-agi/rules/pastedHtml";
import { MARKUP_LIMITS } from "@tarim-agi/rules/topicBody";
import sanitizeHtml from "sanitize-html";

// Pasted headings, quotes and sections keep a line of their own.
const LIKE_PARAGRAPHS =
  "div h1 h2 h3 h4 h5 h6 blockquote pre dt dd section article header footer figcaption address".split(" ");

function webLink(_tag, { href = "" }) {
  const url = URL.parse(href);
  const isWeb = ["http:", "https:"].includes(url?.protocol);
  return { tagName: "a", attribs: isWeb ? { href: url.href } : {} };
}

const OPTIONS = {
  allowedTags: ["p", "br", "strong", "em", "ul", "ol", "li", "a"],
  allowedAttributes: { a: ["href"], ol: ["start"], li: ["value"] },
  allowedSchemes: ["http", "https"],
  nestingLimit: MARKUP_LIMITS.nesting,
  transformTags: {
    ...Object.fromEntries(LIKE_PARAGRAPHS.map((tag) => [tag, "p"])),
    b: "strong",
    i: "em",
    a: webLink,
  },
};

/** Keeps only bold, italic, lists, paragraphs and http(s) links, and the text of everything else. */
export const cleanHtml = (html) => sanitizeHtml(flattenHtml(html), OPTIONS);
