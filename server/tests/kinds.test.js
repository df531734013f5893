import assert from "node:assert/strict";
import { test } from "node:test";

import { REPORT_TARGETS } from "@tarim-agi/rules/reports";

import { listTables } from "#server/platform/database/tables.js";
import { allKinds, KINDS } from "#server/platform/kinds.js";
import { sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const PARTS = {
  string: ["name", "table", "ownerColumn", "label"],
  boolean: ["isListing", "hasPhotos"],
  function: ["isPublic", "findContent", "hide", "restore", "export"],
};

test("every reportable kind and every table that can be hidden has a complete declaration", async (t) => {
  const { context } = await startWorld(t);
  const hideable = (await listTables(context.db)).filter(({ columns }) => columns.includes("hiddenBy"));
  assert.deepEqual(Object.keys(KINDS).sort(), REPORT_TARGETS.toSorted());
  assert.deepEqual(
    allKinds()
      .map(({ table }) => table)
      .sort(),
    hideable.map(({ name }) => name).sort(),
  );

  for (const kind of allKinds()) {
    for (const [type, parts] of Object.entries(PARTS))
      for (const part of parts) assert.equal(typeof kind[part], type, `${kind.name} lacks ${part}`);

    const { columns } = hideable.find(({ name }) => name === kind.table);
    assert.equal(
      kind.hasPhotos,
      columns.some((column) => column.startsWith("photo")),
      `${kind.name}'s photos`,
    );
    await context.db
      .selectFrom(kind.table)
      .select(kind.ownerColumn)
      .where(kind.isPublic(context.now()))
      .execute();
    assert.equal(await kind.findContent(context, "unknown"), null);
  }
});

test("a post cannot take the id of a record of another kind", async (t) => {
  const world = await startWorld(t);
  const [farmer, expert] = await Promise.all([world.farmer(), world.expert()]);
  const topic = await farmer.ok.post("/topics", sampleTopic());
  const kinds = [
    [farmer, "/ads", sampleAd()],
    [expert, "/services", sampleService()],
    [farmer, "/topics", sampleTopic()],
    [expert, "/replies", { topicId: topic.id, body: "Bizde de oldu." }],
  ];
  const taken = { "/profiles": expert.id };
  for (const [author, path, body] of kinds) taken[path] = (await author.ok.post(path, body)).id;

  for (const [author, path, body] of kinds) {
    for (const [kind, id] of Object.entries(taken)) {
      const { status } = await author.post(path, { ...body, id });
      assert.equal(status, kind === path ? 200 : 422, `${path} with an id from ${kind}`);
    }
  }
});
