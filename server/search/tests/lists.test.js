import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import fc from "fast-check";
import { sql } from "kysely";

import { MOST_SEARCHED } from "#server/explore/pins.js";
import { TOPIC_INDEX } from "#server/forums/searchIndex.js";
import { isPostgres } from "#server/platform/database/columns.js";
import { listTables } from "#server/platform/database/tables.js";
import { publicPoint } from "#server/profiles/person.js";
import { allSearchIndexes, rebuildStaleIndexes } from "#server/search/rebuild.js";
import { forgetVersions } from "#server/search/rebuildQueries.js";
import { ownerColumns } from "#server/services/queries.js";
import { toServiceColumns } from "#server/services/records.js";
import { insertProfiles, insertRows } from "#server/testing/bulkProfiles.js";
import { idsOf } from "#server/testing/client.js";
import { nearestIds, nthPlace, sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { KARATAY, KUMLUCA, sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const KONYA = { lat: 37.87, lng: 32.49 };

// "elma" and "armut" never meet.
const textOf = (index) =>
  [index % 2 ? "elma" : "armut", index % 3 ? "zeytin" : "ceviz", index % 40 ? "kekik" : "lavanta"].join(" ");
const QUERIES = ["elma", "lavanta", "lavan", "zeytin elma", "elma armut", "safran"];

const matches = (text, query) =>
  query.split(" ").every((typed) => text.split(" ").some((word) => word.startsWith(typed)));

/** Oldest first, a person with one topic and one service each, none of them indexed. Every tenth is hidden. */
async function stock(db, count) {
  const people = await insertProfiles(
    db,
    Array.from({ length: count }, (_person, index) => ({
      type: "expert",
      verification: "none",
      displayName: textOf(index),
      hiddenBy: index % 10 === 9 ? 1 : 0,
      ...nthPlace(index % 200),
    })),
  );
  const records = people.map((person, index) => {
    const { id: ownerId, hiddenBy } = person;
    const title = textOf(Math.floor(index / 2));
    const post = () => ({ id: randomUUID(), hiddenBy, createdAt: index, title });
    const body = { excerpt: "", photos: "[]", blocks: "[]" };
    const owner = { ...ownerColumns(person), ownerLatestAt: index };
    return {
      person,
      topic: { ...post(), ...body, forumId: 201, categoryId: 201, authorId: ownerId, lastActivityAt: index },
      service: { ...toServiceColumns(sampleService()), ...post(), ...owner, state: "active", updatedAt: 0 },
    };
  });
  for (const kind of ["topic", "service"])
    await insertRows(
      db,
      `${kind}s`,
      records.map((record) => record[kind]),
    );
  return records.filter(({ person }) => person.hiddenBy === 0);
}

test("after a rebuild, searches agree with a plain reading on every page", async (t) => {
  const { visitor, context } = await startWorld(t, { settings: { RATE_LIMITS: "off" } });
  const records = await stock(context.db, 510);
  const nameOrder = ({ nameKey, id }) => `${nameKey}\0${id}`;

  const progress = [];
  await rebuildStaleIndexes(context, (line) => progress.push(line));
  assert.deepEqual([progress, await visitor.all("/topics?q=elma")], [[], []]);
  await forgetVersions(context.db);
  await rebuildStaleIndexes(context, (line) => progress.push(line));
  assert.ok(progress.includes(`Building the search index of ${TOPIC_INDEX.source}: 0 of 510`));

  for (const q of QUERIES) {
    const people = records.map(({ person }) => person).filter(({ displayName }) => matches(displayName, q));
    const topics = records.map(({ topic }) => topic).filter(({ title }) => matches(title, q));
    const services = records
      .filter(({ person, service }) => matches(`${person.displayName} ${service.title}`, q))
      .map(({ person, service }) => ({ ...service, point: publicPoint(person) }));
    const EXPECTED = {
      "/profiles?": idsOf(people.toSorted((a, b) => (nameOrder(a) < nameOrder(b) ? -1 : 1))),
      "/profiles?near=37.87,32.49&": nearestIds(people, KONYA, publicPoint),
      "/topics?": idsOf(topics).reverse(),
      "/services?": idsOf(services).reverse(),
      "/services?near=37.87,32.49&": nearestIds(services, KONYA, ({ point }) => point),
    };

    for (const [list, expected] of Object.entries(EXPECTED)) {
      const address = `${list}q=${q}`;
      assert.deepEqual(idsOf(await visitor.all(address)), expected, address);
      const third = await visitor.ok.get(`${address}&page=3`);
      assert.deepEqual(idsOf(third.items), expected.slice(40, 60), address);
    }
  }
});

test("experts and their services are found by profession and place, as those change", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert({ displayName: "Selvi Karaca", profession: "Veteriner Hekim" });
  await expert.ok.post("/services", sampleService({ title: "Yerinde muayene", categoryId: 101 }));
  const finds = async (q) => {
    const lists = ["/services", "/profiles"].map((path) => world.visitor.all(`${path}?q=${q}`));
    const [services, people] = (await Promise.all(lists)).map((items) => items.length);
    assert.deepEqual(
      [services, (await world.visitor.ok.get(`/profiles/pins?q=${q}`)).count],
      [people, people],
      q,
    );
    return people === 1;
  };
  const [before, after] = [
    ["baytar", "konya veteriner", "karatay selvi"],
    ["ziraatçi", "antalya", "kumluca defne"],
  ];
  const foundBy = async (queries) => new Set(await Promise.all(queries.map(finds)));

  assert.deepEqual([await foundBy(before), await foundBy(after)], [new Set([true]), new Set([false])]);
  await expert.ok.put("/me", { displayName: "Defne Karaca", profession: "Ziraat Mühendisi", ...KUMLUCA });
  assert.deepEqual([await foundBy(before), await foundBy(after)], [new Set([false]), new Set([true])]);
});

test("someone who is blocked leaves every list, search and count of their blocker", async (t) => {
  const world = await startWorld(t);
  const [viewer, farmer, expert] = [await world.member(KUMLUCA), await world.farmer(), await world.expert()];
  await viewer.ok.put(`/me/favourites/${(await farmer.ok.post("/ads", sampleAd())).id}`);
  await expert.ok.post("/services", sampleService());
  const near = "near=37.87,32.49";
  // prettier-ignore
  const paths = [
    "/ads", "/ads?q=bugday", `/ads?sort=nearest&${near}`, "/ads/summary", "/ads/suggestions?q=bugd", "/me/favourites",
    "/services", `/services?q=ornek&${near}`, "/profiles?province=42", "/profiles?q=karatay", `/profiles?${near}`,
    "/profiles/pins", "/profiles/pins?q=ornek",
  ];
  async function pathsShowing(user, all) {
    const bodies = await Promise.all(all.map((path) => user.ok.get(path)));
    return all.filter((_, index) => bodies[index].count ?? bodies[index].items.length);
  }
  assert.deepEqual(await pathsShowing(viewer, paths), paths);

  for (const { id } of [farmer, expert]) await viewer.ok.put(`/me/blocks/${id}`);
  assert.deepEqual(await pathsShowing(viewer, paths), []);
  const theirPages = [`/ads?owner=${farmer.id}`, `/services?owner=${expert.id}`];
  assert.deepEqual(await pathsShowing(viewer, theirPages), theirPages);
  assert.equal((await world.visitor.ok.get("/profiles/pins")).count, 2);
});

test("whatever is typed stays text in the database's query language", async (t) => {
  const { visitor } = await startWorld(t, { settings: { RATE_LIMITS: "off" } });
  // prettier-ignore
  const pieces = [
    ..."\"'\\*:&|!()^+-_,{} ", " AND ", " NOT ", "NEAR(", ":*", "<->", "tokens:", "elma", "dom", "ş", "مزرعة", "🐄", "4x4", "20 ton",
  ];
  const anyQuery = fc.array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 7 });
  const anyList = fc.constantFrom(
    "/ads",
    "/ads/summary",
    "/ads/suggestions",
    "/services",
    "/profiles",
    "/topics",
  );
  const isAnswered = async (list, typed) =>
    void (await visitor.ok.get(`${list}?${new URLSearchParams({ q: typed.join("") })}`));
  await fc.assert(fc.asyncProperty(anyList, anyQuery, isAnswered), { seed: 1, numRuns: 200 });
});

test("no index is backed up, and none keeps a word of an erased account", async (t) => {
  const world = await startWorld(t);
  const { db } = world.context;
  const [user, moderator] = [await world.farmer({ displayName: "Zübeyde Ak" }), await world.moderator()];
  await user.ok.post("/ads", sampleAd({ title: "Zübeyde buğdayı" }));
  await user.ok.post("/topics", sampleTopic({ title: "Zübeyde soruyor" }));
  await user.ok.put("/me", { type: "expert" });
  await user.ok.post("/services", sampleService());
  await user.ok.put("/me", { type: "farmer" });
  await user.ok.post("/me/ads/renew");

  async function holdsName({ table }) {
    // FTS5 packs its tokens into blobs, and stores a token without what it shares with the one before.
    const query = isPostgres(db)
      ? sql`select tokens::text as content from ${sql.id(table)}`
      : sql`select block as content from ${sql.id(`${table}Tokens_data`)}`;
    return (await query.execute(db)).rows.some(({ content }) => content.includes("ubey"));
  }
  const indexes = allSearchIndexes();
  assert.deepEqual(await Promise.all(indexes.map(holdsName)), [true, true, true, true]);
  await user.ok.post("/me/deletion-request", { early: true });
  await moderator.ok.post(`/moderation/deletion-requests/${user.id}/complete`);
  assert.deepEqual(await Promise.all(indexes.map(holdsName)), [false, false, false, false]);

  const backedUp = (await listTables(db)).map(({ name }) => name);
  assert.deepEqual(
    backedUp.filter(
      (name) => name === "searchVersions" || indexes.some(({ table }) => name.startsWith(table)),
    ),
    [],
  );
});

test("a search with too many matches for the map says so", async (t) => {
  const { visitor, context } = await startWorld(t);
  await insertProfiles(
    context.db,
    Array(MOST_SEARCHED).fill({ type: "farmer", displayName: "Ali", ...KARATAY }),
  );
  assert.match((await visitor.get("/profiles/pins?q=ali")).body.fields.q, /haritaya sığmayacak/);
});
