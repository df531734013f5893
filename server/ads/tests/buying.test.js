import assert from "node:assert/strict";
import { test } from "node:test";

import { DAY } from "@tarim-agi/rules/time";

import { hideAds } from "#server/ads/hiding.js";
import { startWorld } from "#server/testing/world.js";

import { listedIds, publishMany } from "./support.js";

test("ads that arrive between two pages neither repeat nor hide any", async (t) => {
  const world = await startWorld(t);
  const earlier = await publishMany(await world.farmer(), 45);
  const latecomer = await world.farmer();

  for (const query of ["sort=newest", "sort=price_asc", "sort=nearest&near=39.9,32.8", "q=bugday"]) {
    const first = await world.visitor.ok.get(`/ads?${query}`);
    await publishMany(latecomer, 3);
    const seen = [...first.items, ...(await world.visitor.all(`/ads?${query}`, first.nextPage))].map(
      ({ id }) => id,
    );
    assert.equal(new Set(seen).size, seen.length);
    assert.deepEqual(
      earlier.filter((id) => !seen.includes(id)),
      [],
    );
  }
});

test("favourites show what was sold, and never what is hidden", async (t) => {
  const world = await startWorld(t);
  const [farmer, buyer] = [await world.farmer(), await world.member()];
  const ids = await publishMany(farmer, 5);
  const [active, sold, hidden, deleted, dropped] = ids;
  for (const id of [...ids, active]) assert.equal((await buyer.put(`/me/favourites/${id}`)).status, 204);

  await farmer.ok.post(`/ads/${sold}/sold`);
  await hideAds(world.context, { ownerId: farmer.id, id: hidden }, "reports");
  await farmer.ok.delete(`/ads/${deleted}`);
  await buyer.ok.delete(`/me/favourites/${dropped}`);

  const favourites = await buyer.all("/me/favourites");
  assert.deepEqual(
    favourites.map(({ id, status }) => [id, status]),
    [
      [sold, "sold"],
      [active, "active"],
    ],
  );
  const marks = async (user) => (await user.all("/ads")).map(({ isFavourite }) => isFavourite);
  assert.deepEqual(
    [await marks(buyer), await marks(farmer)],
    [
      [false, true],
      [false, false],
    ],
  );
  assert.equal((await buyer.ok.get(`/ads/${active}`)).isFavourite, true);
  for (const id of [hidden, deleted]) assert.equal((await buyer.put(`/me/favourites/${id}`)).status, 404);

  world.travel(90 * DAY);
  assert.deepEqual(await listedIds(buyer, "/me/favourites"), [sold]);
});
