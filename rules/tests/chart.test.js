import assert from "node:assert/strict";
import { test } from "node:test";

import { CHART_SIZE, drawChart } from "../chart.js";
import { daysOfHistory, PRICE_WORDING } from "../priceWording.js";

const pointsOf = (values) => values.map((value) => (value === null ? null : { value }));

test("a line breaks at each gap, and a point between gaps is a dot", () => {
  const { ticks, line, dots } = drawChart(pointsOf([0, 1, null, 2, null, 1]));
  assert.deepEqual(ticks, [2, 1, 0]);
  assert.equal(line, "M0 1000L200 500M600 0M1000 500");
  assert.equal(dots, "M600 0h0.1M1000 500h0.1");
});

test("a few ticks enclose any values, also equal, tiny and huge ones", () => {
  const values = [0, 0.01, 0.07, 0.3, 1, 9.75, 10, 10.01, 13, 650, 99_999, 10_000_000];
  for (const low of values) {
    for (const high of values.filter((value) => value >= low)) {
      const { ticks, band } = drawChart([{ value: low, low, high }], { smallestStep: 0.01 });
      assert.ok(ticks.length >= 3 && ticks.length <= 5, `${low} ${high}: ${ticks}`);
      for (const place of band.split(/[MLZ ]/).map(Number))
        assert.ok(place >= 0 && place <= CHART_SIZE, `${low} ${high}: ${band}`);
    }
  }
});

test("a price's history reads as a sentence and as rows, gaps included", () => {
  const medians = { "2026-12-30": 12, "2026-12-31": 9.5, "2027-01-03": 11 };
  const history = Object.entries(medians).map(([day, median]) => ({ day, median, sellers: 4 }));
  const { describe, rows } = PRICE_WORDING.history;

  assert.equal(
    describe(history),
    "Kilosu 30 Aralık günü 12 ₺, 3 Ocak günü 11 ₺. En düşük 31 Aralık günü 9,50 ₺, en yüksek 30 Aralık günü 12 ₺. " +
      "Yeterli ilan olmayan 87 gün boş bırakıldı.",
  );
  assert.deepEqual(rows(daysOfHistory({ today: "2027-01-04", history })).map(Object.values), [
    ["4 Ocak", "Yeterli ilan yok"],
    ["3 Ocak", "11 ₺/kg · 4 satıcı"],
    ["1 Ocak – 2 Ocak", "Yeterli ilan yok"],
    ["31 Aralık", "9,50 ₺/kg · 4 satıcı"],
    ["30 Aralık", "12 ₺/kg · 4 satıcı"],
    ["7 Ekim – 29 Aralık", "Yeterli ilan yok"],
  ]);
});
