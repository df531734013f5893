import { distanceKm } from "@tarim-agi/rules/distance";
import fc from "fast-check";

import { viewInto } from "#/components/explore/clusters";
import {
  boundsOf,
  cornersAround,
  COUNTRY,
  fromScreen,
  gather,
  isInFrame,
  toScreen,
  viewAround,
} from "#/components/map/viewport";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const place = {
  lat: between(COUNTRY[0].lat, COUNTRY[1].lat),
  lng: between(COUNTRY[0].lng, COUNTRY[1].lng),
};
const points = fc.record(place);
const views = fc.record({ ...place, zoom: between(3, 13) });
const frames = fc.record({ width: between(280, 1400), height: between(200, 1000) });

const always = (...property) => fc.assert(fc.property(...property), { seed: 81, numRuns: 200 });

test("a point comes back from the screen as it went", () => {
  always(points, views, frames, (point, view, frame) => {
    expect(distanceKm(point, fromScreen(toScreen(point, view, frame), view, frame))).toBeLessThan(0.001);
  });
});

test("the view around some points shows them all", () => {
  always(fc.array(points, { minLength: 1 }), frames, (shown, frame) => {
    const view = viewAround(shown, frame);
    expect(shown.filter((point) => !isInFrame(point, view, frame))).toEqual([]);
  });
});

test("the server is asked for everything in the frame", () => {
  always(views, frames, between(0.001, 0.999), between(0.001, 0.999), (view, frame, across, down) => {
    const { lat, lng } = fromScreen({ x: across * frame.width, y: down * frame.height }, view, frame);
    const [west, south, east, north] = boundsOf(view, frame).split(",").map(Number);
    expect([west <= lng, lng <= east, south <= lat, lat <= north]).not.toContain(false);
  });
});

test("the square around a circle lies at its radius", () => {
  always(points, between(10, 150), (centre, km) => {
    for (const { lat, lng } of cornersAround(centre, km)) {
      expect(distanceKm(centre, { ...centre, lat }) / km).toBeCloseTo(1);
      expect(distanceKm(centre, { ...centre, lng }) / km).toBeCloseTo(1);
    }
  });
});

test("gathering loses nobody, and leaves no pin on another", () => {
  const GAP = 46;
  always(fc.array(points), views, frames, (all, view, frame) => {
    const groups = gather(all, view.zoom, GAP);
    expect(groups.flat()).toHaveLength(all.length);
    expect(new Set(groups.flat())).toEqual(new Set(all));

    const pins = groups.map(([first]) => toScreen(first, view, frame));
    const gaps = pins.flatMap((a, index) =>
      pins.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
    );
    expect(Math.min(...gaps)).toBeGreaterThan(GAP - 0.01);
  });
});

test("a pin that counts part of a district zooms in, and one at the district's centre is listed", () => {
  const pin = { lat: 37.9, lng: 32.6, districtId: 1827, count: 2, profile: null };
  const tap = (level) =>
    viewInto(
      { pins: [pin], districtId: pin.districtId, level },
      { ...pin, zoom: 8 },
      { width: 360, height: 480 },
    );
  expect(tap("district").zoom).toBeGreaterThanOrEqual(9);
  expect(tap("point")).toBeNull();
});
