import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdirSync } from "node:fs";
import { test } from "node:test";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { findDraftsOf } from "#server/drafts/queries.js";
import { toDraft } from "#server/drafts/records.js";
import { migrate, MIGRATIONS } from "#server/platform/database/migrate.js";
import { startInstallation } from "#server/testing/command.js";
import { sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const draft = (content, revision = 0, photos = []) => ({ kind: "ad", content, photos, revision });
const newPath = () => `/me/drafts/${randomUUID()}`;

test("a draft comes back as it was typed, to its owner only", async (t) => {
  const world = await startWorld(t);
  const [farmer, other] = [await world.farmer(), await world.farmer()];
  const path = newPath();
  const content = { title: " <b>Do\u0000 ", price: "1.2.3", step: 2, place: { provinceId: null }, tags: [] };

  const saved = await farmer.ok.put(path, draft(content));
  assert.deepEqual([saved.content, saved.revision], [content, 1]);
  await other.ok.put(path, draft({ title: "Başkası" }));
  await other.ok.delete(path);
  assert.deepEqual([await farmer.all("/me/drafts"), await other.all("/me/drafts")], [[saved], []]);

  assert.deepEqual([(await farmer.delete(path)).status, (await farmer.delete(path)).status], [204, 204]);
  assert.deepEqual(await farmer.all("/me/drafts"), []);
});

test("two devices' changes are both kept, and repeats add nothing", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const path = newPath();
  const { id } = await farmer.ok.put(path, draft({ title: "Elma" }));
  const fromPhone = await farmer.ok.put(path, draft({ title: "Elma, telefondan" }, 1));
  assert.deepEqual(await farmer.ok.put(path, draft({ title: "Elma, telefondan" }, 1)), fromPhone);

  const send = () => farmer.ok.put(path, draft({ title: "Elma, bilgisayardan" }, 1));
  const [copy, repeat] = await Promise.all([send(), send()]);
  assert.deepEqual([fromPhone.id, fromPhone.revision, repeat], [id, 2, copy]);
  assert.deepEqual(await farmer.all("/me/drafts"), [copy, fromPhone]);
  assert.equal((await farmer.ok.post("/ads", sampleAd({ id: copy.id }))).id, copy.id);
});

test("a draft holds its photos, apart from the ad that it becomes", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const upload = async (user) => (await user.ok.upload()).url;
  const [kept, dropped, foreign] = [
    await upload(farmer),
    await upload(farmer),
    await upload(await world.farmer()),
  ];
  const statusesInAWeek = async () => {
    world.travel(8 * DAY);
    await world.runJob("sweep-uploads");
    return [(await farmer.get(kept)).status, (await farmer.get(dropped)).status];
  };

  const path = newPath();
  const { id, missingPhotos } = await farmer.ok.put(path, draft({}, 0, [kept, dropped, foreign]));
  assert.deepEqual([missingPhotos, await statusesInAWeek()], [[foreign], [200, 200]]);

  await farmer.ok.post("/ads", sampleAd({ id, photos: [kept] }));
  assert.deepEqual(await statusesInAWeek(), [200, 404]);
});

test("drafts are bounded in size and number", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  for (const content of [{ body: "a".repeat(DRAFT_LIMITS.contentLength) }, [], "metin", null]) {
    assert.deepEqual(Object.keys((await farmer.put(newPath(), draft(content))).body.fields), ["content"]);
  }

  const paths = Array.from({ length: DRAFT_LIMITS.perAccount + 3 }, newPath);
  const answers = await Promise.all(paths.map((path) => farmer.put(path, draft({}))));
  assert.equal(answers.filter(({ body }) => body.code === "draft_limit").length, 3);
  const [{ id }] = await farmer.all("/me/drafts");
  assert.equal((await farmer.ok.put(`/me/drafts/${id}`, draft({ title: "Yine yazılır" }, 1))).revision, 2);
});

const by = (writer, count) => ({ changes: [{ writer, count }] });

test("publishing ends the draft of every kind, and later words become a new draft", async (t) => {
  const world = await startWorld(t);
  const [farmer, expert] = [await world.farmer(), await world.expert()];
  const topic = await farmer.ok.post("/topics", sampleTopic());

  for (const [user, kind, collection, post] of [
    [farmer, "ad", "/ads", sampleAd()],
    [expert, "service", "/services", sampleService()],
    [farmer, "topic", "/topics", sampleTopic()],
    [expert, "reply", "/replies", { topicId: topic.id, body: "Bizde de oldu." }],
  ]) {
    const id = randomUUID();
    const save = (text, count) =>
      user.put(`/me/drafts/${id}`, { kind, content: { text }, ...by("a", count) });
    await save("Yarım", 1);
    await save("Yarım ve devamı", 2);

    const stale = await user.post(collection, { ...post, id, draftRevision: 1 });
    assert.deepEqual(
      [stale.body.code, (await user.get(`${collection}/${id}`)).status],
      ["draft_changed", 404],
    );
    const published = await user.ok.post(collection, { ...post, id, draftRevision: 2 });
    assert.equal((await save("Yarım", 1)).body.code, "draft_closed");
    assert.deepEqual(await user.all("/me/drafts"), []);

    const [{ body: copy }, { body: again }] = [await save("Başka", 3), await save("Başka bir şey", 4)];
    assert.notEqual(copy.id, id);
    assert.deepEqual([copy.publishedId, again.id, again.content.text], [id, copy.id, "Başka bir şey"]);
    assert.equal((await user.ok.get(`${collection}/${id}`)).updatedAt, published.updatedAt);
    await user.ok.delete(`/me/drafts/${copy.id}`);
  }
});

test("a late save changes nothing, and a discard spares what it has not seen", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const path = newPath();
  const save = (title, count) => farmer.put(path, { ...draft({ title }), ...by("a", count) });
  await save("Elma ve armut", 2);
  assert.equal((await save("Elma", 1)).body.content.title, "Elma ve armut");

  const { id } = await farmer.ok.put(path, draft({ title: "Ayva" }, 1));
  assert.equal((await farmer.delete(`${path}?revision=1`)).body.code, "draft_changed");
  assert.notEqual((await save("Elma, armut ve nar", 3)).body.id, id);

  await farmer.ok.delete(`${path}?revision=2`);
  assert.equal((await save("Elma ve armut", 2)).body.code, "draft_closed");
});

test("an upload fills its place without a conflict with the device that is typing", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const path = newPath();
  const { url } = await farmer.ok.upload();
  const save = (title, revision, firstUrl, changes) =>
    farmer.ok.put(path, {
      ...draft({ title }, revision),
      photoSlots: [
        { key: "cover.jpg", url: firstUrl },
        { key: "side.jpg", url: null },
      ],
      ...changes,
    });

  const { id } = await save("Elma", 0, null, by("a", 1));
  await save("Elma, sulu", 1, null, by("b", 1));
  await save("Elma", 1, url, { changes: [] });
  await save("Elma, sulu ve tatlı", 2, null, by("b", 2));
  const [only, ...others] = await farmer.all("/me/drafts");
  assert.deepEqual(
    [only.id, only.content.title, only.photos, others],
    [id, "Elma, sulu ve tatlı", [url], []],
  );
  assert.deepEqual(only.photoSlots, [
    { key: "cover.jpg", url },
    { key: "side.jpg", url: null },
  ]);
});

test("format 1's drafts open, and one left under a post's id gets its own", async (t) => {
  const installation = await startInstallation(t);
  mkdirSync(installation.env.DATA_DIR);
  await installation.withDatabase(async (db) => {
    await migrate(db, MIGRATIONS.slice(0, 10));
    const tables = await db.introspection.getTables();
    /** Inserts a row, with 0 in the other columns that need a value. */
    function insert(table, row) {
      const { columns } = tables.find(({ name }) => name === table);
      const needed = columns.filter((column) => !column.isNullable && !column.hasDefaultValue);
      const zeros = Object.fromEntries(needed.map(({ name }) => [name, 0]));
      return db
        .insertInto(table)
        .values({ ...zeros, ...row })
        .execute();
    }
    await insert("accounts", { id: "account" });
    await insert("profiles", { id: "owner", authId: "account" });
    await insert("topics", { id: "published", authorId: "owner" });
    await insert("uploads", { id: "photo", ownerId: "owner" });
    await insert("uploadUses", { holderId: "draft:owner:published", uploadId: "photo" });
    const stored = {
      ownerId: "owner",
      content: '{"title":"Elma"}',
      photos: '["/a/b.jpg"]',
      missingPhotos: "[]",
    };
    await insert("drafts", { ...stored, id: "unfinished", updatedAt: 1 });
    await insert("drafts", { ...stored, id: "published", updatedAt: 2 });

    await migrate(db);
    const [unfinished, leftover] = (await findDraftsOf(db, "owner")).map(toDraft);
    assert.deepEqual(
      [unfinished.id, unfinished.photoSlots],
      ["unfinished", [{ key: "b.jpg", url: "/a/b.jpg" }]],
    );
    assert.notEqual(leftover.id, "published");
    assert.deepEqual(leftover.content, { title: "Elma" });
    assert.deepEqual(await db.selectFrom("uploadUses").select("holderId").execute(), [
      { holderId: `draft:owner:${leftover.id}` },
    ]);
  });
});
