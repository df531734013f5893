// A topic's body has neither tables nor raised text. The editors and the server rewrite both, before
// dropping their tags would run "20" and "25" together, or turn 10³ into 103.

const TAG_OR_TEXT = /<(\/?)(\w+)\b[^<>]*>|[^<]+/g;

const PLAIN = "0123456789+-−=() ";
const SHIFTS = {
  sup: { signs: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ ", prefix: "^" },
  sub: { signs: "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ ", prefix: "_" },
};

function shifted(text, { signs, prefix }) {
  const places = [...text.replaceAll("&minus;", "−")].map((sign) => PLAIN.indexOf(sign));
  if (!places.includes(-1)) return places.map((place) => signs[place]).join("");
  return /^\w/.test(text) ? prefix + text : text;
}

function spellShiftedText(html) {
  let open = null;
  return html.replace(TAG_OR_TEXT, (token, closes, tag) => {
    if (!tag) return open ? shifted(token, open.shift) : token;
    const name = tag.toLowerCase();
    // Google Docs writes a style in place of the tag.
    const kind = name === "span" ? /vertical-align: ?(sup|sub)/.exec(token)?.[1] : name;
    if (closes && name === open?.name) open = null;
    else if (!closes && Object.hasOwn(SHIFTS, kind)) open = { name, shift: SHIFTS[kind] };
    return token;
  });
}

const TABLE_PART = /^(?:table|thead|tbody|tfoot|tr|caption|colgroup|col)$/i;
const CELL = /^t[dh]$/i;
const LINE_BREAK = /^(?:p|div|br|ul|ol|li|h\d|blockquote|pre)$/i;

function rowsToLines(html) {
  let isInRow = false;
  return html.replace(TAG_OR_TEXT, (token, closes, name = "") => {
    const wasInRow = isInRow;
    if (TABLE_PART.test(name)) {
      isInRow = false;
      return wasInRow ? "</p>" : "";
    }
    if (CELL.test(name)) {
      if (closes) return "";
      isInRow = true;
      return wasInRow ? " | " : "<p>";
    }
    return isInRow && LINE_BREAK.test(name) ? " " : token;
  });
}

/** HTML with a line for each row of a table, and with 10³ and P₂O₅ in Unicode's own signs. It is no safer than before. */
export const flattenHtml = (html) => rowsToLines(spellShiftedText(html));
