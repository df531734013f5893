import escapeHtml from "escape-html";

// A topic's body is stored as blocks. Its HTML and its plain text are both written from them.

function spanToHtml({ text, bold, italic, href }) {
  let html = escapeHtml(text).replaceAll("\n", "<br>");
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  return href ? `<a href="${escapeHtml(href)}">${html}</a>` : html;
}

function blockToHtml({ type, spans, ordered, start, items }) {
  if (type === "paragraph") return `<p>${spans.map(spanToHtml).join("")}</p>`;
  const tag = ordered ? "ol" : "ul";
  const numbering = start === undefined ? "" : ` start="${start}"`;
  return `<${tag}${numbering}>${items.map(({ blocks }) => `<li>${blocksToHtml(blocks)}</li>`).join("")}</${tag}>`;
}

export const blocksToHtml = (blocks) => blocks.map(blockToHtml).join("");

function blockToText({ type, spans, ordered, start = 1, items }) {
  if (type === "paragraph") return spans.map(({ text }) => text).join("");
  return items
    .map(({ blocks }, index) => (ordered ? `${start + index}. ` : "") + blocksToText(blocks))
    .join("\n");
}

export const blocksToText = (blocks) => blocks.map(blockToText).join("\n");
