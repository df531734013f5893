import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { sampleService } from "#server/testing/experts.js";
import { GREENHOUSE, sampleTopic } from "#server/testing/forums.js";
import { KARATAY, KUMLUCA } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

test("a client that sends less than the app does", async (t) => {
  const world = await startWorld(t);
  const member = await world.member();

  await t.test("a draft may be bare fields", async () => {
    const path = `/me/drafts/${randomUUID()}`;
    const { revision } = await member.ok.put(path, { title: "Yarım" });
    const { kind, content } = await member.ok.put(path, { title: "Yarım ilan", price: "12,", revision });
    assert.deepEqual([kind, content], ["ad", { title: "Yarım ilan", price: "12," }]);
    assert.equal((await member.all("/me/drafts")).length, 1);
  });

  await t.test("a general forum gives a topic its category, and a regional one cannot", async () => {
    const post = (forumId) => member.post("/topics", sampleTopic({ forumId, categoryId: undefined }));
    assert.equal((await post(GREENHOUSE)).body.categoryId, GREENHOUSE);
    assert.deepEqual(Object.keys((await post(42)).body.fields), ["categoryId"]);
  });

  await t.test("without a point, services are ordered from the caller's district", async () => {
    const experts = [await world.expert(KARATAY), await world.expert(KUMLUCA)];
    for (const expert of experts) await expert.ok.post("/services", sampleService());
    for (const expert of experts) {
      for (const path of ["/services", "/services?province=42"])
        assert.equal((await expert.all(path))[0].ownerId, expert.id);
    }
  });

  await t.test("a follow that is sent again answers the first record", async () => {
    const follow = { followeeId: (await world.farmer()).id };
    const [first, second] = [await member.post("/follows", follow), await member.post("/follows", follow)];
    assert.deepEqual([first.status, second.status, second.body], [201, 200, first.body]);
    assert.ok(Date.parse(first.body.createdAt));
  });

  await t.test("null ids mark every notification as read", async () => {
    await (await world.member()).ok.post("/topics", sampleTopic({ categoryId: 201 }));
    await world.runJob("deliver-announcements");
    assert.equal((await member.ok.get("/notifications")).unreadCount, 1);
    assert.equal((await member.ok.post("/notifications/read", { ids: null })).unreadCount, 0);
  });
});
