import assert from "node:assert/strict";
import { test } from "node:test";

import { createClient } from "#server/testing/client.js";
import { startInstallation } from "#server/testing/command.js";
import { assertPhotosServed, joinAs, publishWithPhoto, until } from "#server/testing/hosted.js";

import { sized } from "./size.js";

const KILLS = sized({ quick: 3, full: 50 });
const WRITERS = 4;

// A refusal fails the test; a connection that the kill cut does not.
function unlessCutOff(error) {
  if (error instanceof assert.AssertionError) throw error;
}

test(`${KILLS} hard kills under writes lose nothing that was acknowledged`, async (t) => {
  const installation = await startInstallation(t, { RATE_LIMITS: "off" });
  const acknowledged = [];

  for (let round = 0; round < KILLS; round += 1) {
    const server = await installation.start();
    const farmers = await Promise.all(Array.from({ length: WRITERS }, () => joinAs("farmer", server.url)));
    const goal = acknowledged.length + 1 + ((round * 7) % 12);

    async function writeUntilKilled(farmer) {
      for (;;) acknowledged.push(await publishWithPhoto(farmer));
    }
    await Promise.all([
      ...farmers.map((farmer) => writeUntilKilled(farmer).catch(unlessCutOff)),
      until(() => acknowledged.length >= goal).then(() => server.stop("SIGKILL")),
    ]);
  }

  const server = await installation.start();
  const visitor = createClient(server.url);
  for (const { id, photos } of acknowledged)
    assert.deepEqual((await visitor.ok.get(`/ads/${id}`)).photos, photos);
  await assertPhotosServed(installation, server);

  // An ad that was cut off is there with its search terms, or not at all.
  const idsOf = async (list) => (await visitor.all(list)).map(({ id }) => id).sort();
  assert.deepEqual(await idsOf("/ads?q=ekmeklik"), await idsOf("/ads"));
  t.diagnostic(`${acknowledged.length} ads were acknowledged`);
});
