import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

test("no kind of post takes an edit over one that its sender has not seen", async (t) => {
  const world = await startWorld(t);
  const [farmer, expert] = [await world.farmer(), await world.expert()];
  const topic = await farmer.ok.post("/topics", sampleTopic());
  const reply = await farmer.ok.post("/replies", { topicId: topic.id, body: "İlk yanıt." });
  const posts = [
    [farmer, "ads", await farmer.ok.post("/ads", sampleAd()), "description"],
    [expert, "services", await expert.ok.post("/services", sampleService()), "description"],
    [farmer, "topics", topic, "body"],
    [farmer, "replies", reply, "body"],
  ];

  for (const [owner, collection, post, field] of posts) {
    const edit = (words, base = { [field]: post[field] }) =>
      owner.put(`/${collection}/${post.id}`, { [field]: `${words} cihazda yazılan yeni metin.`, base });
    const { body: saved } = await edit("Birinci");
    assert.equal((await edit("Birinci")).status, 200, `a repeat on ${collection}`);

    const { status, body } = await edit("İkinci");
    assert.deepEqual([status, body.current], [409, { [field]: saved[field] }]);
    assert.match((await edit("İkinci", body.current)).body[field], /İkinci/);
  }
});
