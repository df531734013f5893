import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";

import { expo, SERVER, temporaryFolder } from "./workspace.js";
import { APP } from "../lib/run.js";

const HERMES_MAGIC = "c61fbc03c103191f";
const FOR_THE_WEB = /\/node_modules\/(react-native-web|react-dom|mapbox-gl|idb-keyval|@?firebase)\//;

const exportTo = (folder, platforms, options) =>
  expo(
    ["export", ...platforms.flatMap((name) => ["--platform", name]), "--source-maps", "--output-dir", folder],
    {
      cwd: APP,
      ...options,
    },
  );

describe("the release bundles", () => {
  const folder = temporaryFolder();
  const read = (file) => readFileSync(path.join(folder, file));
  before(() => exportTo(folder, ["android", "ios"]));

  for (const platform of ["android", "ios"]) {
    const bundle = () => JSON.parse(read("metadata.json")).fileMetadata[platform].bundle;

    test(`${platform} compiles to Hermes bytecode that knows its server`, () => {
      assert.equal(read(bundle()).toString("hex", 0, 8), HERMES_MAGIC);
      assert.ok(read(bundle()).includes(SERVER.origin));
    });

    test(`${platform} carries nothing that is meant for the web`, () => {
      const { sources } = JSON.parse(read(`${bundle()}.map`));
      assert.ok(sources.some((file) => file.endsWith("/device/tokenStore.js")));
      assert.deepEqual(
        sources.filter((file) => FOR_THE_WEB.test(file)),
        [],
      );
    });
  }

  test("are refused without a server's address, or with one that is not https", async () => {
    const refused = (address) => exportTo(path.join(folder, "refused"), ["android"], { address });
    await assert.rejects(refused(""), /needs its server's address/);
    await assert.rejects(refused("http://pazar.example.org"), /a release needs https/);
  });
});
