import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { areaColumns, provincesIn } from "#server/services/area.js";

test("any set of provinces is read back as it was stored", () => {
  const areas = fc.subarray(Array.from({ length: 81 }, (_code, index) => index + 1));
  fc.assert(
    fc.property(areas, (area) => assert.deepEqual(provincesIn(areaColumns(area)), area)),
    { seed: 81 },
  );
});
