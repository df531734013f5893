import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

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
