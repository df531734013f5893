import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { announce } from "#server/notifications/announce.js";
import { notifyInterested } from "#server/notifications/categoryNotices.js";
import { notify, withdrawNotifications } from "#server/notifications/notify.js";
import { eraseNotifications, exportNotifications } from "#server/notifications/ownerData.js";
import { atomically } from "#server/platform/transactions.js";
import { idsOf } from "#server/testing/client.js";
import { GREENHOUSE, postReply, postTopic, settledInbox } from "#server/testing/forums.js";
import { hideAs } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

const message = (changes) => ({
  kind: "verification_result",
  targetType: "profile",
  targetId: randomUUID(),
  title: "Başvurunuz onaylandı",
  ...changes,
});

const rowsIn = (world, table) => world.context.db.selectFrom(table).selectAll().execute();

test("reading replies marks their notifications and no others, and the account's devices hear of it", async (t) => {
  const world = await startWorld(t);
  const [asker, neighbour] = [await world.member(), await world.member()];
  const topic = await postTopic(asker);
  const [seen, unseen] = [await postReply(neighbour, topic), await postReply(neighbour, topic)];
  const read = async (replyIds) => (await asker.ok.post("/notifications/read", { replyIds })).items;
  const unreadIn = (items) => items.filter((item) => !item.read).map(({ replyId }) => replyId);
  const told = nextEvent(await connectSocket(t, asker), "notification:read");

  for (const nothing of [[], [randomUUID()]])
    assert.deepEqual(unreadIn(await read(nothing)), [unseen.id, seen.id]);
  assert.deepEqual(unreadIn(await read([seen.id])), [unseen.id]);
  await told;
});

test("the inbox is newest first, and each user marks only their own as read", async (t) => {
  const world = await startWorld(t);
  const [user, other] = [await world.member(), await world.member()];
  const titles = Array.from({ length: 25 }, (_, index) => `Bildirim ${index}`);
  for (const title of titles) await notify(world.context, [user.id, other.id, user.id], message({ title }));

  const inbox = await user.all("/notifications");
  assert.deepEqual(
    inbox.map(({ title }) => title),
    titles.toReversed(),
  );
  assert.equal((await user.ok.post("/notifications/read", { ids: [] })).unreadCount, 25);
  const marked = await user.ok.post("/notifications/read", { ids: [inbox[1].id, randomUUID()] });
  assert.deepEqual([marked.unreadCount, marked.items[0].read, marked.items[1].read], [24, false, true]);
  assert.equal((await user.ok.post("/notifications/read")).unreadCount, 0);
  assert.equal((await other.ok.get("/notifications")).unreadCount, 25);
  assert.equal((await user.post("/notifications/read", { ids: ["hepsi"] })).status, 422);
  assert.equal((await world.visitor.get("/notifications")).status, 401);
});

test("topics are read by interest, from when it was chosen, in one order with the user's own", async (t) => {
  const world = await startWorld(t);
  const [user, author] = [await world.member(), await world.member()];
  const unreadAfter = async (body) => (await user.ok.post("/notifications/read", body)).unreadCount;
  await postTopic(author, { title: "İlgisinden önce açıldı" });
  await user.ok.put("/me", { interests: [201, GREENHOUSE] });

  const titles = Array.from({ length: 27 }, (_, index) => `Sıradaki başlık ${index}`);
  for (const [index, title] of titles.entries()) {
    if (index % 3 === 0) await notify(world.context, [user.id], message({ title }));
    else await postTopic(author, { title, categoryId: index % 3 === 1 ? 201 : GREENHOUSE });
  }
  await postTopic(author, { categoryId: 207 });
  await user.ok.put("/me", { interests: [GREENHOUSE, 207, 201] });

  const inbox = await user.all("/notifications");
  assert.deepEqual(
    inbox.map(({ title }) => title),
    titles.toReversed(),
  );
  assert.deepEqual((await user.ok.get("/notifications?page=2")).items, inbox.slice(20));
  assert.deepEqual(await exportNotifications(world.context, user.id).then(idsOf), idsOf(inbox));
  // One who was away gets one push, for the newest topic, on each device that asks.
  const topicPushes = (items) => idsOf(items.filter(({ kind, push }) => kind === "new_topic" && push));
  assert.deepEqual(topicPushes(inbox), [inbox[0].id]);
  assert.deepEqual(topicPushes(await user.all("/notifications")), [inbox[0].id]);

  for (let time = 0; time < 2; time += 1)
    assert.equal(await unreadAfter({ ids: idsOf(inbox.slice(1, 3)) }), 25);
  assert.deepEqual(
    (await user.all("/notifications")).slice(0, 4).map(({ read }) => read),
    [false, true, true, false],
  );
  assert.equal((await author.ok.get("/notifications")).unreadCount, 0);
  // As if posted by a server whose clock is ahead.
  world.travel(DAY);
  await postTopic(author);
  world.travel(-DAY);
  assert.equal(await unreadAfter({}), 0);
  assert.ok((await user.all("/notifications")).every(({ read }) => read));
});

test("the socket carries the inbox's record, and a toggle silences only the push", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const socket = await connectSocket(t, user);

  for (const [mutedPushes, push] of [
    [[], true],
    [["verification_result"], false],
  ]) {
    await user.ok.put("/me", { mutedPushes });
    const arriving = nextEvent(socket, "notification");
    await notify(world.context, [user.id], message());
    const { items } = await user.ok.get("/notifications");
    assert.deepEqual(await arriving, items[0]);
    assert.equal(items[0].push, push);
  }
});

test("what is rolled back or withdrawn reaches no inbox", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  const farmer = await world.farmer();
  await user.ok.post("/follows", { followeeId: farmer.id });
  const toEveryone = message({ actorId: farmer.id, audience: { followersOf: farmer.id } });

  const failing = atomically(world.context, async (context) => {
    await announce(context, toEveryone);
    await notify(context, [user.id], message());
    throw new Error("undone");
  });
  await assert.rejects(failing, /undone/);
  await atomically(world.context, async (context) => {
    await notify(context, [user.id], toEveryone);
    await announce(context, toEveryone);
    await notifyInterested(context, { ...toEveryone, categoryId: 201 });
    await withdrawNotifications(context, toEveryone.targetId);
  });
  await world.runJob("deliver-announcements");

  assert.deepEqual(await user.ok.get("/notifications"), { items: [], nextPage: null, unreadCount: 0 });
  assert.ok(!JSON.stringify(await rowsIn(world, "notices")).includes(toEveryone.title));
});

test("erasure takes a user's inbox and their copies in others', and leaves the rest", async (t) => {
  const world = await startWorld(t);
  const [leaver, other] = [await world.member(), await world.member()];
  await notify(world.context, [leaver.id], message({ title: "Ayrılana özel" }));
  await notify(
    world.context,
    [other.id],
    message({ actorId: leaver.id, kind: "new_reply", title: "Ayrılandan" }),
  );
  await notify(world.context, [leaver.id, other.id], message({ title: "Herkese" }));
  assert.equal((await exportNotifications(world.context, leaver.id)).length, 2);

  await eraseNotifications(world.context, leaver.id);
  assert.deepEqual(await exportNotifications(world.context, leaver.id), []);
  assert.deepEqual(
    (await other.all("/notifications")).map(({ title }) => title),
    ["Herkese"],
  );
  assert.doesNotMatch(JSON.stringify(await rowsIn(world, "notices")), /Ayrılan/);
});

test("old notifications and ended push pauses are pruned", async (t) => {
  const world = await startWorld(t);
  const user = await world.member();
  await postTopic(await world.member(), { categoryId: 201 });
  await user.ok.post("/notifications/read", { ids: idsOf((await settledInbox(world, user)).items) });
  assert.equal((await rowsIn(world, "pushPauses")).length, 1);
  world.travel(89 * DAY);
  await notify(world.context, [user.id], message({ title: "Yeni" }));
  world.travel(2 * DAY);

  await world.runJob("prune-notifications");
  assert.deepEqual(
    (await rowsIn(world, "notices")).map(({ title }) => title),
    ["Yeni"],
  );
  assert.equal((await rowsIn(world, "notifications")).length, 1);
  assert.deepEqual(await rowsIn(world, "pushPauses"), []);
});

test("an ad's notification follows its title and goes with it, but a moderator's reason stays", async (t) => {
  const world = await startWorld(t);
  const [farmer, follower, moderator] = [await world.farmer(), await world.member(), await world.moderator()];
  await follower.ok.post("/follows", { followeeId: farmer.id });
  const ad = await farmer.ok.post("/ads", sampleAd({ title: "Buğday 0532 123 45 67" }));
  await farmer.ok.put(`/ads/${ad.id}`, { title: "Makarnalık buğday" });
  assert.equal((await settledInbox(world, follower)).items[0].body, "Makarnalık buğday");

  await hideAs(moderator, "ad", ad);
  await farmer.ok.delete(`/ads/${ad.id}`);
  assert.deepEqual(await follower.all("/notifications"), []);
  assert.equal((await farmer.all("/notifications"))[0].kind, "moderation_notice");
});
