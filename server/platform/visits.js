import { createHmac, randomBytes } from "node:crypto";

import { DAY, MINUTE } from "@tarim-agi/rules/time";
import { LRUCache } from "lru-cache";

import { ownTurn } from "./steps.js";
import { addTotals, findTotals } from "./visitQueries.js";

// How many people viewed a listing, or asked to contact its owner. Only totals reach the database,
// in batches. Who has been counted is kept in this process's memory alone, as a salted hash.

const WRITE_EVERY_MS = 30_000;
const ROWS_PER_WRITE = 500;
const MOST_REMEMBERED = 100_000;

// Libraries for this take the phone app's own HTTP client for a robot. Cubot makes phones.
const CRAWLER = /(?<!cu)bot|crawl|spider|slurp|preview|externalhit|whatsapp|google|lighthouse|https?:/i;

/** A context's `visits`. */
export function createVisitCounter({ db, now }) {
  const salt = randomBytes(32);
  const rememberedFor = (ttl) =>
    new LRUCache({
      ttl,
      perf: { now },
      ttlResolution: 0,
      maxSize: MOST_REMEMBERED,
      sizeCalculation: () => 1,
    });
  const counted = rememberedFor(DAY);
  const justOpenedPage = rememberedFor(MINUTE);
  const unwritten = new Map();
  let writing = Promise.resolve();

  const keyOf = (...parts) =>
    createHmac("sha256", salt).update(parts.join("\n")).digest().toString("latin1", 0, 12);

  function add({ id, ownerId }, measure, amount) {
    if (!unwritten.has(id)) unwritten.set(id, { id, ownerId, views: 0, contacts: 0 });
    unwritten.get(id)[measure] += amount;
  }

  function count(measure, { caller, ip, headers }, listing, { isPage } = {}) {
    const agent = headers["user-agent"] ?? "";
    if (!caller && CRAWLER.test(agent)) return;

    const device = keyOf(measure, listing.id, ip, agent);
    // A browser asks for a page without its sign-in. That view is taken back once the app says who it was.
    if (caller && justOpenedPage.has(device) && justOpenedPage.delete(device)) add(listing, measure, -1);

    const person = caller ? keyOf(measure, listing.id, caller.id) : device;
    if (caller?.id === listing.ownerId || counted.has(person)) return;
    counted.set(person, true);
    if (isPage) justOpenedPage.set(device, true);
    add(listing, measure, 1);
  }

  async function writeAll() {
    counted.purgeStale();
    justOpenedPage.purgeStale();
    // In one order, so that two servers never wait for each other's rows.
    const ids = [...unwritten.keys()].sort();
    while (ids.length > 0) {
      await ownTurn();
      const rows = ids.splice(0, ROWS_PER_WRITE).map((id) => ({ ...unwritten.get(id) }));
      await addTotals(db, rows);
      for (const row of rows) {
        add(row, "views", -row.views);
        add(row, "contacts", -row.contacts);
        const left = unwritten.get(row.id);
        if (left.views === 0 && left.contacts === 0) unwritten.delete(row.id);
      }
    }
  }

  // What could not be written stays for the next turn.
  const write = () => (writing = writing.then(writeAll).catch(() => {}));
  const timer = setInterval(write, WRITE_EVERY_MS).unref();

  return {
    /** Counts a request as a view of a listing, `{ id, ownerId }`. Pass `{ isPage: true }` for an HTML page. */
    countView: (...visit) => count("views", ...visit),
    countContact: (...visit) => count("contacts", ...visit),

    /** `{ views, contacts }` for each of these listings' ids, in order. */
    async totalsOf(db, ids) {
      const stored = new Map((await findTotals(db, ids)).map((row) => [row.id, row]));
      return ids.map((id) => {
        const parts = [stored.get(id), unwritten.get(id)];
        const sum = (measure) => parts.reduce((total, part) => total + (part?.[measure] ?? 0), 0);
        return { views: sum("views"), contacts: sum("contacts") };
      });
    },

    write,

    close() {
      clearInterval(timer);
      return write();
    },
  };
}
