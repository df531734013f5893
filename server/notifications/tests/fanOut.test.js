import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { announce } from "#server/notifications/announce.js";
import { updateProfile } from "#server/profiles/queries.js";
import { insertFollowers, insertInterested, insertMembers, sizeOfTable } from "#server/testing/audiences.js";
import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { GREENHOUSE, receivedEvents, postReply, postTopic, settledInbox } from "#server/testing/forums.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { sampleAd } from "#server/testing/samples.js";
import { connectSocket } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";

// Several chunks on either database.
const AUDIENCE = 6000;

const publish = (farmer) => farmer.ok.post("/ads", sampleAd());

for (const signal of ["SIGKILL", "SIGTERM"]) {
  test(`${signal} in the middle of a fan-out loses and doubles nothing, pushes included`, async (t) => {
    const installation = await startInstallation(t);
    const { withDatabase } = installation;
    const count = (table) => withDatabase((db) => sizeOfTable(db, table));
    const first = await installation.start();
    const author = await joinAs("farmer", first.url);
    const ids = await withDatabase((db) => insertFollowers(db, author.id, AUDIENCE));
    // An unreadable last profile keeps even the fastest server from finishing before the signal.
    const setLastToggles = (mutedPushes) =>
      withDatabase((db) => updateProfile(db, ids.at(-1), { mutedPushes }));
    await setLastToggles("unreadable");

    await publish(author);
    await until(() => count("notifications"));
    assert.equal(await first.stop(signal), signal === "SIGTERM" ? 0 : null);
    assert.ok((await count("notifications")) < AUDIENCE);
    await setLastToggles("[]");

    // PostgreSQL takes several servers, which then share the work.
    const servers = await Promise.all([
      installation.start(),
      installation.env.DATABASE_URL && installation.start(),
    ]);
    await Promise.all(servers.filter(Boolean).map(({ url }) => publish(createClient(url, author.token))));
    await until(async () => (await count("announcements")) === 0);

    const rows = await withDatabase((db) =>
      db.selectFrom("notifications").select(["recipientId", "push"]).execute(),
    );
    assert.equal(rows.length, AUDIENCE * (await count("notices")));
    assert.deepEqual(
      rows
        .filter(({ push }) => push)
        .map(({ recipientId }) => recipientId)
        .sort(),
      ids,
    );
    assert.doesNotMatch(servers.map((server) => server?.output).join(), /failed/);
  });
}

test("an announcement that keeps failing holds up no other, and goes out once it can", async (t) => {
  const world = await startWorld(t, { settings: { LOG_LEVEL: "silent" } });
  const { db } = world.context;
  const [seller, other] = [await world.farmer(), await world.farmer()];
  const [stuckId] = await insertFollowers(db, seller.id, 1);
  await insertFollowers(db, other.id, 3);
  const deliveredAfter = async (change) => {
    await change();
    await world.runJob("deliver-announcements");
    return sizeOfTable(db, "notifications");
  };

  await updateProfile(db, stuckId, { mutedPushes: "unreadable" });
  assert.equal(await deliveredAfter(() => publish(seller)), 0);
  assert.equal(await deliveredAfter(() => publish(other)), 3);
  assert.equal(await deliveredAfter(() => updateProfile(db, stuckId, { mutedPushes: "[]" })), 4);
});

test("twenty ads in a row cause one push per follower, and another seller's ad one more", async (t) => {
  const world = await startWorld(t);
  const [follower, seller, other] = [await world.member(), await world.farmer(), await world.farmer()];
  const announceAd = ({ id }) =>
    announce(world.context, {
      audience: { followersOf: id },
      actorId: id,
      kind: "new_ad_from_followed",
      targetType: "ad",
      targetId: id,
      title: "Ekmeklik buğday",
    });
  for (const { id } of [seller, other]) await follower.ok.post("/follows", { followeeId: id });

  for (let count = 0; count < 20; count += 1) await announceAd(seller);
  await announceAd(other);
  await world.runJob("deliver-announcements");

  const inbox = await follower.all("/notifications");
  assert.equal(inbox.length, 21);
  assert.deepEqual(
    inbox.filter(({ push }) => push).map(({ targetId }) => targetId),
    [other.id, seller.id],
  );
});

test("a topic stores one row however many it interests, and a busy topic's reply reaches everyone", async (t) => {
  const world = await startWorld(t);
  const { db } = world.context;
  const [asker, replier] = [await world.member(), await world.member()];
  await insertInterested(db, GREENHOUSE, 50);
  const topic = await postTopic(asker);
  await world.runJob("deliver-announcements");
  const sizes = ["notices", "notifications", "pushPauses"].map((table) => sizeOfTable(db, table));
  assert.deepEqual(await Promise.all(sizes), [1, 0, 0]);

  const earlierReply = { topicId: topic.id, body: "Bizde de var.", createdAt: 1 };
  await insertMembers(db, 1600, "replies", (authorId) => ({ id: randomUUID(), authorId, ...earlierReply }));
  const socket = await connectSocket(t, asker);
  const reply = await postReply(replier, topic);
  assert.equal((await settledInbox(world, asker)).items[0].replyId, reply.id);
  assert.equal(await sizeOfTable(db, "notifications"), 1601);
  assert.deepEqual(await receivedEvents(socket, "reply:new"), [reply]);
});
