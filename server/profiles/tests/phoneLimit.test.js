import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { ACCOUNT_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";

import { insertAccount } from "#server/auth/queries.js";
import { recordPhoneView } from "#server/profiles/phoneViewQueries.js";
import { insertProfile } from "#server/profiles/queries.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

async function showStrangersPhone({ db, now }, viewerId) {
  const id = randomUUID();
  await insertAccount(db, { id, login: id, passwordHash: "", recoveryHash: "", termsAcceptedAt: 0 });
  await insertProfile(db, { id, authId: id, createdAt: 0 });
  await recordPhoneView(db, { viewerId, ownerId: id, shownAt: now() });
}

test("an account is shown 200 people's phones a day", async (t) => {
  const world = await startWorld(t);
  const buyer = await world.member();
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
