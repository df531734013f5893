import assert from "node:assert/strict";
import { test } from "node:test";

import { announce } from "#server/notifications/announce.js";
import { updateProfile } from "#server/profiles/queries.js";
import { sizeOfTable, insertInterested } from "#server/testing/audiences.js";
import { startInstallation } from "#server/testing/command.js";
import { GREENHOUSE, postTopic } from "#server/testing/forums.js";
import { joinAs, until } from "#server/testing/hosted.js";
import { startWorld } from "#server/testing/world.js";

// Several chunks on either database.
const AUDIENCE = 6000;

const OTHER_CATEGORY = 207;

for (const signal of ["SIGKILL", "SIGTERM"]) {
  test(`${signal} in the middle of a fan-out loses and doubles nothing, pushes included`, async (t) => {
    const installation = await startInstallation(t);
    const { withDatabase } = installation;
    const count = (table) => withDatabase((db) => sizeOfTable(db, table));
    const first = await installation.start();
    const author = await joinAs("member", first.url);
    const ids = await withDatabase((db) => insertInterested(db, GREENHOUSE, AUDIENCE));
    // An unreadable last profile keeps even the fastest server from finishing before the signal.
    const setLastToggles = (mutedPushes) =>
      withDatabase((db) => updateProfile(db, ids.at(-1), { mutedPushes }));
    await setLastToggles("unreadable");

    await postTopic(author);
    await until(() => count("notifications"));
    assert.equal(await first.stop(signal), signal === "SIGTERM" ? 0 : null);
    assert.ok((await count("notifications")) < AUDIENCE);
    await setLastToggles("[]");

    // PostgreSQL takes several servers, which then share the work.
    const servers = await Promise.all([
      installation.start(),
      installation.env.DATABASE_URL && installation.start(),
    ]);
    await Promise.all(servers.filter(Boolean).map(async ({ url }) => postTopic(await joinAs("member", url))));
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
  const [author, stuckId] = [await world.member(), (await insertInterested(db, GREENHOUSE, 1))[0]];
  await insertInterested(db, OTHER_CATEGORY, 3);
  const deliveredAfter = async (change) => {
    await change();
    await world.runJob("deliver-announcements");
    return sizeOfTable(db, "notifications");
  };

  await updateProfile(db, stuckId, { mutedPushes: "unreadable" });
  assert.equal(await deliveredAfter(() => postTopic(author)), 0);
  assert.equal(await deliveredAfter(() => postTopic(author, { categoryId: OTHER_CATEGORY })), 3);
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
