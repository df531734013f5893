import { tidyText } from "@tarim-agi/rules/text";
import { MARKUP_LIMITS } from "@tarim-agi/rules/topicBody";
import { parseDocument } from "htmlparser2";

import { cleanHtml } from "./cleanHtml.js";

const MARKS = {
  strong: () => ({ bold: true }),
  em: () => ({ italic: true }),
  a: ({ href }) => href && { href },
};

const isListTag = (node) => node.name === "ul" || node.name === "ol";
const looksAlike = (a, b) => a.bold === b.bold && a.italic === b.italic && a.href === b.href;

// The dots keep `tidyText` from trimming the spaces between spans. The space keeps accents from
// piling up, span by span, on an earlier letter.
const tidySpan = (text) => tidyText(`. ${text}.`).slice(2, -1).replace(/\s+/g, " ");

function addText(spans, text, marks) {
  const last = spans.at(-1);
  const repeatsSpace = text.startsWith(" ") && last?.text.at(-1).trim() === "";
  const added = last ? text.slice(repeatsSpace ? 1 : 0) : text.trimStart();
  if (added === "") return;
  if (last && looksAlike(last, marks)) last.text = (last.text + added).normalize("NFC");
  else spans.push({ text: added, ...marks });
}

function withoutTrailingSpace(spans) {
  const kept = spans.slice(0, spans.findLastIndex(({ text }) => text.trim() !== "") + 1);
  return kept.map((span) => (span === kept.at(-1) ? { ...span, text: span.text.trimEnd() } : span));
}

const numberIn = (attribute) => (/^\d{1,9}$/.test(attribute) ? Number(attribute) : undefined);

/** Every item keeps its number, so a list is split where its numbers skip. */
function toLists(node, marks, depth) {
  const ordered = node.name === "ol";
  const lists = [];
  let number = numberIn(node.attribs.start) ?? 1;
  let expected;

  for (const child of node.children) {
    number = numberIn(child.attribs?.value) ?? number;
    const blocks = toBlocks([child], marks, depth + 1);
    if (blocks.length > 0) {
      if (lists.length === 0 || (ordered && number !== expected))
        lists.push({ type: "list", ordered, ...(ordered && number !== 1 && { start: number }), items: [] });
      lists.at(-1).items.push({ blocks });
      expected = number + 1;
    }
    if (blocks.length > 0 || child.name === "li") number += 1;
  }
  return lists;
}

function toBlocks(nodes, outerMarks, depth) {
  const blocks = [];
  let spans = [];

  function endParagraph() {
    const kept = withoutTrailingSpace(spans);
    if (kept.length > 0) blocks.push({ type: "paragraph", spans: kept });
    spans = [];
  }

  function visit(node, marks) {
    if (node.type === "text") return addText(spans, tidySpan(node.data), marks);
    if (node.name === "br") return addText(spans, "\n", marks);
    if (node.name in MARKS) {
      const inner = { ...marks, ...MARKS[node.name](node.attribs) };
      return node.children.forEach((child) => visit(child, inner));
    }
    endParagraph();
    if (isListTag(node) && depth < MARKUP_LIMITS.listDepth) blocks.push(...toLists(node, marks, depth));
    else node.children.forEach((child) => visit(child, marks));
    return endParagraph();
  }

  nodes.forEach((node) => visit(node, outerMarks));
  endParagraph();
  return blocks;
}

/**
 * Reads any HTML as blocks: `{ type: "paragraph", spans }` and `{ type: "list", ordered, start?, items }`.
 * A span is `{ text, bold?, italic?, href? }`, and an item `{ blocks }`.
 */
export const htmlToBlocks = (html) => toBlocks(parseDocument(cleanHtml(html)).children, {}, 0);
