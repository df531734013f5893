import assert from "node:assert/strict";
import { test } from "node:test";

import { availabilityTags, describeHours } from "../hoursWording.js";

const OFFICE = { days: [1, 2, 3, 4, 5], opens: "08:30", closes: "18:00" };
const NIGHT = { days: [7], opens: "22:00", closes: "02:00" };

test("what a card says follows Türkiye's clock, across midnight and the end of the week", () => {
  // 4 January 2027 is a Monday.
  for (const [expert, time, expected] of [
    [{ hours: [OFFICE] }, "04T08:29", ["Kapalı · Açılış bugün 08:30"]],
    [{ hours: [OFFICE] }, "04T08:30", ["Şu an açık"]],
    [{ hours: [OFFICE] }, "04T17:59", ["Şu an açık"]],
    [{ hours: [OFFICE] }, "04T18:00", ["Kapalı · Açılış yarın 08:30"]],
    [{ hours: [OFFICE] }, "08T18:00", ["Kapalı · Açılış Pazartesi 08:30"]],
    [{ hours: [NIGHT] }, "04T01:59", ["Şu an açık"]],
    [{ hours: [NIGHT] }, "03T01:59", ["Kapalı · Açılış bugün 22:00"]],
    [{ hours: [NIGHT] }, "04T02:00", ["Kapalı · Açılış Pazar 22:00"]],
    [{ hours: [OFFICE], onCall: true }, "04T03:00", ["7/24 acil"]],
    [{ hours: [OFFICE], onCall: true }, "04T12:00", ["Şu an açık", "7/24 acil"]],
    [{ hours: null, onCall: false }, "04T12:00", []],
    [{ hours: [OFFICE], onCall: true, hasPhone: false }, "04T12:00", []],
  ]) {
    const tags = availabilityTags({ hasPhone: true, ...expert }, Date.parse(`2027-01-${time}+03:00`));
    assert.deepEqual(
      tags.map(({ label }) => label),
      expected,
      time,
    );
  }
});

test("hours read as on a shop's door", () => {
  const lines = describeHours([
    { ...OFFICE, closes: "12:00" },
    { ...OFFICE, opens: "13:00", closes: "00:00" },
    NIGHT,
    { days: [6, 4, 5], opens: "00:00", closes: "00:00" },
  ]);
  assert.deepEqual(lines.split("\n"), [
    "Hafta içi 08:30–12:00, 13:00–24:00",
    "Pazar 22:00–02:00 (ertesi gün)",
    "Perşembe–Cumartesi 24 saat",
  ]);
});
