import escapeHtml from "escape-html";

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

/** Marks text as markup, so that `html` leaves it as it is. Never for what a user wrote. */
export const trusted = (text) => new Markup(text);

function write(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(write).join("");
  return value || value === 0 ? escapeHtml(value) : "";
}

const withoutIndentation = (part) =>
  part
    .replace(/>\s*\n\s*/g, ">")
    .replace(/\s*\n\s*(?=[<>])/g, "")
    .replace(/\s*\n\s*/g, " ");
const compacted = new WeakMap();

/** A tagged template that escapes every value but other markup. It joins lists, and leaves out null and false. */
export function html(parts, ...values) {
  if (!compacted.has(parts)) compacted.set(parts, parts.map(withoutIndentation));
  return new Markup(
    compacted.get(parts).reduce((text, part, index) => text + write(values[index - 1]) + part),
  );
}

/** A script element that holds JSON. With no "<" inside, nothing in it can end the element. */
export const jsonScript = (type, json) =>
  trusted(`<script type="${type}">${json.replaceAll("<", "\\u003c")}</script>`);
