import { PAGE_SIZE } from "@tarim-agi/rules/limits";
import { sql } from "kysely";

import { invalid } from "./errors.js";

// A numbered page costs as much as all before it. Tokens cost the same at any depth.
const LAST_NUMBERED_PAGE = 500;

export const badPage = (message = "Sayfa bilgisi geçerli değil. Listeyi yenileyin.") =>
  invalid({ page: message });

const KEY_CHECKS = {
  integer: Number.isSafeInteger,
  number: Number.isFinite,
  text: (value) => typeof value === "string" && !value.includes("\0"),
};

export const pageToken = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

function parseToken(page) {
  try {
    return JSON.parse(Buffer.from(page, "base64url"));
  } catch {
    throw badPage();
  }
}

/** Reads `page` as `{ offset }` or, from a token whose values have these types, `{ after }`. */
export function readPage(page, keyTypes, lastNumbered = LAST_NUMBERED_PAGE) {
  if (!page) return { offset: 0 };
  if (/^\d+$/.test(page)) {
    if (page < 1 || page > lastNumbered)
      throw badPage(`Sayfa numarası 1 ile ${lastNumbered} arasında olmalı.`);
    return { offset: (page - 1) * PAGE_SIZE };
  }
  const after = parseToken(page);
  const fits =
    Array.isArray(after) &&
    after.length === keyTypes.length &&
    keyTypes.every((type, index) => KEY_CHECKS[type](after[index]));
  if (!fits) throw badPage();
  return { offset: 0, after };
}

/** A page from up to one row more than it holds; that row only tells that there is a next page. */
export function toPage(rows, positionOf) {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextPage: rows.length > PAGE_SIZE ? pageToken(positionOf(items.at(-1))) : null };
}

/**
 * A query in a list's order, from a token's position on. `order.by` maps columns to their types,
 * most significant first, and must end in a unique one.
 */
export function inPageOrder(query, order, page) {
  const columns = Object.keys(order.by);
  const { after } = readPage(page, Object.values(order.by));
  const beyond = order.direction === "desc" ? "<" : ">";

  return columns
    .reduce((ordered, column) => ordered.orderBy(column, order.direction), query)
    .$if(Boolean(after), (rest) =>
      rest.where(sql`(${sql.join(columns.map(sql.ref))})`, beyond, sql`(${sql.join(after)})`),
    );
}

/** The rows that `toPage` takes. The limit is a literal, since SQLite plans anew for a bound one. */
const limitToPage = (ordered, offset) =>
  ordered.limit(sql.lit(PAGE_SIZE + 1)).$if(offset > 0, (rest) => rest.offset(offset));

/** One page of a query that selects each column of `order` under its own name, as `ads.id` is as `id`. */
export async function fetchPage(query, order, page) {
  const { offset } = readPage(page, Object.values(order.by));
  const rows = await limitToPage(inPageOrder(query, order, page), offset).execute();
  return toPage(rows, (row) => Object.keys(order.by).map((column) => row[column.split(".").at(-1)]));
}

/** Turns a page of keys into one of the rows that `load(ids)` finds, in the same order. */
export async function loadPage({ items, nextPage }, load) {
  const ids = items.map(({ id }) => id);
  const rows = ids.length > 0 ? await load(ids) : [];
  return { items: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), nextPage };
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });

export async function mapPageAsync(page, present) {
  return { ...page, items: await Promise.all(page.items.map(present)) };
}
