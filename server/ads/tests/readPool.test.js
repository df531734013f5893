import assert from "node:assert/strict";
import { test } from "node:test";

import { startInstallation } from "#server/testing/command.js";
import { joinAs } from "#server/testing/hosted.js";
import { sampleAd } from "#server/testing/samples.js";

// Only a database in a file has the second thread, so this runs the real command.
test("a burst of lists gets one answer whichever thread reads it, with the latest write in it", async (t) => {
  const server = await (await startInstallation(t)).start();
  const farmer = await joinAs("farmer", server.url);
  await farmer.ok.put("/me", { phone: "05321234567" });
  const burst = (path) => Promise.all(Array.from({ length: 60 }, () => farmer.get(path)));

  for (const count of [1, 2, 3]) {
    const { id } = await farmer.ok.post("/ads", sampleAd({ title: `Çiğ süt "${count}" 🐄` }));
    await farmer.ok.put(`/me/favourites/${id}`);
    const {
      hiddenCauses,
      expiresAt,
      stats,
      owner: { phone, adCount, ...owner },
      ...ad
    } = await farmer.ok.get(`/ads/${id}`);

    for (const { body } of await burst("/ads"))
      assert.deepEqual([body.items.length, body.items[0]], [count, { ...ad, owner }]);
    for (const { body } of await burst("/ads/summary")) assert.equal(body.count, count);
  }

  // Each thread has kept these ads by now.
  const [{ id }] = (await farmer.ok.get("/ads")).items;
  await farmer.ok.put(`/ads/${id}`, { description: "Sabah sağımı, soğuk tanktan teslim." });
  for (const { body } of await burst("/ads")) assert.match(body.items[0].description, /^Sabah sağımı/);
  await farmer.ok.put("/me", { displayName: "Yayla Mandırası" });
  for (const { body } of await burst("/ads?q=süt"))
    assert.deepEqual(
      body.items.map(({ title, owner }) => [title, owner.displayName]),
      [3, 2, 1].map((count) => [`Çiğ süt "${count}" 🐄`, "Yayla Mandırası"]),
    );

  for (const { status, body } of await burst("/ads?page=bozuk"))
    assert.deepEqual([status, Object.keys(body.fields)], [422, ["page"]]);
  assert.doesNotMatch(server.output, /failed/);
});
