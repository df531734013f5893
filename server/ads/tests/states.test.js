import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";
import fc from "fast-check";

import { publishAd } from "#server/ads/actions.js";
import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishMany } from "./support.js";

/** Everything that can happen to a farmer's ad. `moderated` holds "id cause" for each standing decision. */
function actionsOn(world, farmer, moderated) {
  const hide = (cause) => async (id) => {
    await hideAds(world.context, { ownerId: farmer.id, id }, cause);
    moderated.add(`${id} ${cause}`);
  };
  const restore = (cause) => async (id) => {
    await restoreAds(world.context, { ownerId: farmer.id, id }, cause);
    moderated.delete(`${id} ${cause}`);
  };
  return {
    publish: () => farmer.post("/ads", sampleAd()),
    publishAgain: (id) => farmer.post("/ads", sampleAd({ id })),
    edit: (id) => farmer.put(`/ads/${id}`, { price: 14000, status: "active", hiddenBy: 0 }),
    sell: (id) => farmer.post(`/ads/${id}/sold`),
    renew: (id) => farmer.post(`/ads/${id}/renew`),
    renewAll: () => farmer.post("/me/ads/renew"),
    changeTypeAndBack: async () =>
      (await farmer.put("/me", { type: "member" })) && farmer.put("/me", { type: "farmer" }),
    wait: () => void world.travel(46 * DAY),
    runJob: () => world.runJob("warn-of-expiry"),
    report: hide("reports"),
    dismiss: restore("reports"),
    hide: hide("moderator"),
    unhide: restore("moderator"),
  };
}

test("no sequence of actions revives a moderated ad or passes 50", async (t) => {
  const world = await startWorld(t, { settings: { RATE_LIMITS: "off" } });
  const step = fc.tuple(fc.constantFrom(...Object.keys(actionsOn())), fc.nat(2));

  async function staysWithinRules(steps) {
    const farmer = await world.farmer();
    const ids = (await publishMany(farmer, AD_LIMITS.active)).slice(-3);
    const moderated = new Set();
    const actions = actionsOn(world, farmer, moderated);

    for (const [name, index] of steps) {
      const answer = await actions[name](ids[index]);
      assert.ok(!(answer?.status >= 500));
      const listed = await listedIds(world.visitor, `/ads?owner=${farmer.id}`);
      assert.ok(listed.length <= AD_LIMITS.active);
      assert.equal((await farmer.ok.get("/me/ads/summary")).active, listed.length);
      assert.equal(
        (await world.visitor.ok.get(`/ads/summary?owner=${farmer.id}&q=bugday`)).count,
        listed.length,
      );
      for (const [id] of [...moderated].map((decision) => decision.split(" "))) {
        assert.deepEqual([listed.includes(id), (await world.visitor.get(`/ads/${id}`)).status], [false, 404]);
      }
    }
  }
  const steps = fc.array(step, { minLength: 50, maxLength: 50 });
  await fc.assert(fc.asyncProperty(steps, staysWithinRules), { seed: 7, numRuns: 5, endOnFailure: true });
});

test("ads published in the same millisecond are all kept and listed", async (t) => {
  const world = await startWorld(t);
  const farmers = [await world.farmer(), await world.farmer(), await world.farmer(), await world.farmer()];
  const moment = Date.now();
  const stopped = { ...world.context, now: () => moment };
  const ids = Array.from({ length: 24 }, () => randomUUID());

  await Promise.all(ids.map((id, index) => publishAd(stopped, farmers[index % 4], sampleAd({ id }))));
  assert.deepEqual((await listedIds(world.visitor, "/ads?q=bugday")).sort(), ids.sort());
});
