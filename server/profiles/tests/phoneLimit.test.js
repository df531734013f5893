import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { insertAccount } from "#server/auth/queries.js";
import { recordPhoneView } from "#server/profiles/phoneViewQueries.js";
import { insertProfile } from "#server/profiles/queries.js";
import { REASON } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

async function showStrangersPhone({ db, now }, viewerId) {
  const id = randomUUID();
  await insertAccount(db, { id, login: id, passwordHash: "", recoveryHash: "", termsAcceptedAt: 0 });
  await insertProfile(db, { id, authId: id, createdAt: 0 });
  await recordPhoneView(db, { viewerId, ownerId: id, shownAt: now() });
}

test("an account is shown 200 people's phones a day, even before its set-up", async (t) => {
  const world = await startWorld(t);
  const buyer = await world.signUp();
  const publish = async (phone) => (await world.farmer({ phone })).ok.post("/ads", sampleAd());
  const [last, tooMany] = [await publish("05000000001"), await publish("05000000002")];
  const seller = async (ad) => (await buyer.ok.get(`/ads/${ad.id}`)).owner;
  for (let shown = 1; shown < ACCOUNT_LIMITS.phonesShownPerDay; shown += 1)
    await showStrangersPhone(world.context, buyer.id);

  assert.equal((await seller(last)).phone, "+905000000001");
  const { phone, phoneLimitReached } = await seller(tooMany);
  assert.deepEqual([phone, phoneLimitReached], [undefined, true]);
  assert.equal((await seller(last)).phone, "+905000000001");

  world.travel(DAY);
  assert.equal((await seller(tooMany)).phone, "+905000000002");
});

test("a block and a suspension keep numbers from an account that has not finished its set-up", async (t) => {
  const world = await startWorld(t);
  const seller = await world.farmer({ phone: "05000000001" });
  const ad = await seller.ok.post("/ads", sampleAd());
  const newcomers = [await world.signUp(), await world.signUp()];
  const phonesShown = () =>
    Promise.all(newcomers.map(async (user) => (await user.ok.get(`/ads/${ad.id}`)).owner.phone));
  assert.deepEqual(await phonesShown(), ["+905000000001", "+905000000001"]);

  // Nobody meets such an account, so the API offers no way to block one.
  const block = { blockerId: seller.id, blockedId: newcomers[0].id, createdAt: 0 };
  await world.context.db.insertInto("blocks").values(block).execute();
  await (await world.moderator()).ok.post(`/moderation/profiles/${newcomers[1].id}/suspend`, REASON);
  assert.deepEqual(await phonesShown(), [undefined, undefined]);
});
