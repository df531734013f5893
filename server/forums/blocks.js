import escapeHtml from "escape-html";

// A topic's body is stored as blocks. Its HTML and its plain text are both written from them.

function spanToHtml({ text, bold, italic, href }) {
  let html = escapeHtml(text).replaceAll("\n", "<br>");
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  return href ? `<a href="${escapeHtml(href)}">${html}</a>` : html;
}

function blockToHtml({ type, spans, ordered, items }) {
  if (type === "paragraph") return `<p>${spans.map(spanToHtml).join("")}</p>`;
  const tag = ordered ? "ol" : "ul";
  return `<${tag}>${items.map(({ blocks }) => `<li>${blocksToHtml(blocks)}</li>`).join("")}</${tag}>`;
}

export const blocksToHtml = (blocks) => blocks.map(blockToHtml).join("");

function blockToText({ type, spans, items }) {
  return type === "paragraph"
    ? spans.map(({ text }) => text).join("")
    : blocksToText(items.flatMap(({ blocks }) => blocks));
}

export const blocksToText = (blocks) => blocks.map(blockToText).join("\n");
