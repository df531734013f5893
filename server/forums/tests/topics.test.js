import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { POSTING_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { idsOf } from "#server/testing/client.js";
import { GREENHOUSE, postReply, postTopic, sampleTopic } from "#server/testing/forums.js";
import { newMembers, reportAs } from "#server/testing/moderation.js";
import { startWorld } from "#server/testing/world.js";

test("there is a forum per category and per province, with the caller's own first", async (t) => {
  const world = await startWorld(t);
  const names = async (user, scope) =>
    (await user.ok.get("/forums")).filter((forum) => forum.scope === scope).map(({ name }) => name);

  assert.equal((await names(world.visitor, "general")).length, 14);
  assert.equal((await names(world.visitor, "regional"))[0], "Adana");
  const regional = await names(await world.member(), "regional");
  assert.deepEqual([regional.length, ...regional.slice(0, 2)], [81, "Konya", "Adana"]);
});

test("a topic is cleaned, listed in its forum and moved up by a reply", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const photos = [(await user.ok.upload()).url];
  const body = '<p onclick="x()">Çok <b>acil</b></p><script>x()</script><ul><li>bir</li></ul>';
  const first = await postTopic(user, { body, photos });
  const regional = await postTopic(user, { forumId: 7 });

  assert.deepEqual([first.forumId, first.photos, first.author.id], [GREENHOUSE, photos, user.id]);
  assert.equal(first.body, "<p>Çok <strong>acil</strong></p><ul><li><p>bir</p></li></ul>");
  assert.deepEqual(first.blocks, [
    { type: "paragraph", spans: [{ text: "Çok " }, { text: "acil", bold: true }] },
    { type: "list", ordered: false, items: [{ blocks: [{ type: "paragraph", spans: [{ text: "bir" }] }] }] },
  ]);
  assert.deepEqual(idsOf(await world.visitor.all("/topics?forum=7")), [regional.id]);
  assert.deepEqual(idsOf(await world.visitor.all("/topics?forum=")), [regional.id, first.id]);
  await postReply(user, first);
  assert.deepEqual(idsOf(await world.visitor.all("/topics")), [first.id, regional.id]);
});

test("what breaks a rule is refused beside its field, and the limit counts text", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const strangersPhoto = (await (await world.member()).ok.upload()).url;

  for (const [field, changes] of [
    ["title", { title: "Sera" }],
    ["title", { title: "ğ".repeat(121) }],
    ["body", { body: "<p> &nbsp;</p>" }],
    ["body", { body: "<script>yalnız bu</script>" }],
    ["body", { body: `<p>${"ğ".repeat(10_001)}</p>` }],
    ["body", { body: `${"<b>".repeat(5000)}derin` }],
    ["body", { body: `<a href="https://a.example/${"x".repeat(2000)}">${"a<b>b</b>".repeat(500)}</a>` }],
    ["categoryId", { categoryId: 1 }],
    ["categoryId", { forumId: 201 }],
    ["forumId", { forumId: 99 }],
    ["photos", { photos: [strangersPhoto] }],
    ["photos", { photos: [..."abcde"] }],
  ]) {
    const { status, body } = await user.post("/topics", sampleTopic(changes));
    assert.deepEqual([status, Object.keys(body.fields ?? {})], [422, [field]]);
  }
  await postTopic(user, { body: `<p><b>${"ğ&amp;".repeat(50)}</b></p>`.repeat(100) });
  assert.equal((await world.visitor.all("/topics")).length, 1);
});

test("search reads titles and text the Turkish way, and follows edits", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const topic = await postTopic(user, { title: "İncir fidanı", body: "<p>ıs<b>pa</b>nak</p><p>Buğday</p>" });
  const found = async (q) => (await world.visitor.all(`/topics?q=${encodeURIComponent(q)}`)).length;

  for (const q of ["incir", "ISPANAK", "bugday fid"]) assert.equal(await found(q), 1, q);
  for (const q of ["strong", "%", "incir elma"]) assert.equal(await found(q), 0, q);
  await user.ok.put(`/topics/${topic.id}`, { title: "Elma fidanı" });
  assert.deepEqual([await found("incir"), await found("elma bugday")], [0, 1]);
});

test("only its author edits or deletes a topic", async (t) => {
  const world = await startWorld(t);
  const [user, other] = [await world.member(), await world.member()];
  const topic = await postTopic(user);
  const path = `/topics/${topic.id}`;
  await postReply(user, topic);
  assert.equal((await world.visitor.post("/topics", sampleTopic())).status, 401);
  assert.equal((await (await world.signUp()).post("/topics", sampleTopic())).status, 403);
  assert.deepEqual(
    [(await other.put(path, { title: "Başkası" })).status, (await other.delete(path)).status],
    [403, 403],
  );
  for (const blank of [{ title: "" }, { body: "" }, { body: null }, { categoryId: null }])
    assert.equal((await user.put(path, blank)).status, 422);

  const edited = await user.ok.put(path, { categoryId: 202 });
  assert.deepEqual([edited.forumId, edited.body, edited.title], [202, topic.body, topic.title]);
  assert.ok(edited.editedAt);

  await user.ok.delete(path);
  for (const gone of [path, `/replies?topic=${topic.id}`]) assert.equal((await user.get(gone)).status, 404);
  for (const list of [
    "/topics",
    "/topics?q=serada",
    `/topics?author=${user.id}`,
    `/replies?author=${user.id}`,
  ])
    assert.deepEqual(await user.all(list), []);
});

test("deleting an answered topic removes the question, and keeps the replies where their links lead", async (t) => {
  const world = await startWorld(t);
  const [asker, expert] = [await world.member(), await world.expert()];
  const topic = await postTopic(asker, { photos: [(await asker.ok.upload()).url] });
  const reply = await postReply(expert, topic);
  await reportAs(await newMembers(world), "topic", topic);

  await asker.ok.delete(`/topics/${topic.id}`);

  const { withdrawn, erased, author, title, body, photos } = await expert.ok.get(`/topics/${topic.id}`);
  assert.deepEqual([withdrawn, erased, author, title, body, photos], [true, false, null, "", "", []]);
  for (const list of [`/replies?topic=${topic.id}`, `/replies?author=${expert.id}`])
    assert.deepEqual(idsOf(await world.visitor.all(list)), [reply.id]);
  for (const list of ["/topics", "/topics?q=serada", `/topics?author=${asker.id}`])
    assert.deepEqual(await asker.all(list), [], list);
  assert.deepEqual(
    (await asker.all("/notifications")).map(({ kind }) => kind),
    ["moderation_notice"],
  );
  assert.equal((await expert.post("/replies", { topicId: topic.id, body: "Ek" })).body.code, "topic_closed");
  assert.equal((await asker.put(`/topics/${topic.id}`, { title: "Geri geldi" })).status, 403);
});

test("a topic sent twice is posted once, and posting is limited", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const draft = sampleTopic({ id: randomUUID() });

  const answers = await Promise.all([1, 2, 3].map(() => user.post("/topics", draft)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal((await (await world.member()).post("/topics", draft)).status, 422);

  for (let count = 1; count < POSTING_LIMITS.topicsPerDay; count += 1) await postTopic(user);
  assert.equal(new Set(idsOf(await user.all("/topics"))).size, POSTING_LIMITS.topicsPerDay);
  assert.equal((await user.post("/topics", sampleTopic())).status, 429);
  assert.equal((await user.post("/topics", draft)).status, 200);
  world.travel(DAY);
  await postTopic(user);
});

test("deleting a topic that only its author replied to takes those replies along", async (t) => {
  const author = await (await startWorld(t)).member();
  const topic = await postTopic(author);
  await postReply(author, topic, "Numaram 0532 123 45 67");
  await author.ok.delete(`/topics/${topic.id}`);
  assert.doesNotMatch(JSON.stringify(await author.ok.get("/me/export")), /Numaram/);
});
