import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { wordsOf } from "@tarim-agi/rules/text";

import { RARE_BELOW, termRowsOf } from "#server/platform/search.js";
import { publicPoint } from "#server/profiles/person.js";
import { ownerColumns } from "#server/services/queries.js";
import { toServiceColumns } from "#server/services/records.js";
import { insertProfiles, insertRows } from "#server/testing/bulkProfiles.js";
import { idsOf } from "#server/testing/client.js";
import { nearestIds, nthPlace, sampleService } from "#server/testing/experts.js";
import { startWorld } from "#server/testing/world.js";

const KONYA = { lat: 37.87, lng: 32.49 };

// Common words and rare ones are looked for in different ways. "elma" and "armut" never meet, and
// a text with "zeytin" has two words that begin so.
const textOf = (index) =>
  [
    index % 2 ? "elma" : "armut",
    index % 3 ? "zeytin zeytinci" : "su",
    index % 40 === 0 ? "zeytinlik" : "sulu",
  ].join(" ");
const QUERIES = ["elma", "zeytin", "su", "zeytinlik", "zey elma", "su zeytinlik", "elma armut", "zeyrek"];

const matches = (text, query) =>
  query
    .split(" ")
    .every((typed) =>
      wordsOf(text).some((word) => (typed.length < 3 ? word === typed : word.startsWith(typed))),
    );

/** Oldest first, a person with one topic and one service each. Every tenth of them is hidden. */
async function stock(db) {
  const people = await insertProfiles(
    db,
    Array.from({ length: 3 * RARE_BELOW + 30 }, (_person, index) => ({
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
    const owner = ownerColumns(person);
    return {
      person,
      topic: { ...post(), ...body, forumId: 201, categoryId: 201, authorId: ownerId, lastActivityAt: index },
      service: { ...toServiceColumns(sampleService()), ...post(), ...owner, state: "active", updatedAt: 0 },
    };
  });
  for (const kind of ["topic", "service"]) {
    const rows = records.map((record) => record[kind]);
    await insertRows(db, `${kind}s`, rows);
    await insertRows(
      db,
      "searchTerms",
      rows.flatMap(({ id, title }) => termRowsOf(kind, id, title)),
    );
  }
  return records.filter(({ person }) => person.hiddenBy === 0);
}

test("searches for common and rare words agree with a plain reading, on every page", async (t) => {
  const { visitor, context } = await startWorld(t, { settings: { RATE_LIMITS: "off" } });
  const records = await stock(context.db);
  const nameOrder = ({ nameKey, id }) => `${nameKey}\0${id}`;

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
      assert.deepEqual(
        idsOf((await visitor.ok.get(`${address}&page=3`)).items),
        expected.slice(40, 60),
        address,
      );
    }
  }
});
