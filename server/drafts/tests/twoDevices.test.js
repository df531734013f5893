import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, test } from "node:test";
import { setImmediate } from "node:timers/promises";

import fc from "fast-check";
import sharp from "sharp";

import { sampleAd } from "#server/testing/samples.js";
import { openWorld } from "#server/testing/world.js";

import { startDevice } from "./device.js";

// DRAFT_RUNS=2000 DRAFT_SEED=7 searches further.
const RUNS = Number(process.env.DRAFT_RUNS ?? 25);
const SEED = Number(process.env.DRAFT_SEED ?? 1);

const PHOTO = await sharp({ create: { width: 64, height: 64, channels: 3, background: "green" } })
  .jpeg()
  .toBuffer();

let world;
before(async () => (world = await openWorld({ settings: { RATE_LIMITS: "off" } })));
after(() => world.close());

/** One farmer on two devices. Every word that is typed and every photo that is added is unique. */
async function startFarmer() {
  const farmer = await world.farmer();
  const devices = [await startDevice(farmer), await startDevice(farmer)];
  const made = [];
  const givenUp = new Set();
  const firstSeen = new Map();
  const mint = (prefix) => made[made.push(`${prefix}${made.length}`) - 1];
  const partsOf = ({ content, photos }) => [...content.words, ...photos.map(({ key }) => key)];
  const keyOf = (url) => devices.map(({ uploadedKeys }) => uploadedKeys.get(url)).find(Boolean);

  function edit(device, update) {
    if (!device.editor) device.openEditor();
    return device.editor.edit(update);
  }

  const type = (device) =>
    edit(device, ({ content }) => ({ content: { words: [...content.words, mint("w")] } }));

  async function publish(device) {
    const draft = device.shown();
    if (!draft?.photos.every(({ url }) => url)) return "notReady";
    const ad = sampleAd({
      description: ["Bahçemizden toplanmıştır:", ...draft.content.words].join(" "),
      photos: draft.photos.map(({ url }) => url),
    });
    async function post(identity) {
      const response = await farmer.post("/ads", { ...ad, ...identity });
      if (response.status === 201) firstSeen.set(response.body.id, response.body);
      return response;
    }
    const { editor, call } = device;
    try {
      await editor.publish((identity) => call(() => post(identity)));
    } catch (error) {
      if (error.message !== "No response" && !error.code?.startsWith("draft_")) throw error;
      return error.code;
    }
    if (device.editor === editor) device.closeEditor();
    return "published";
  }

  const moves = {
    type,
    publish,
    addPhoto(device) {
      if (device.shown()?.photos.length >= 4) return undefined;
      const key = mint("p");
      device.files.set(key, PHOTO);
      return edit(device, ({ photos }) => ({ photos: [...photos, { key, url: null }] }));
    },
    open(device, pick = 0) {
      device.openEditor(device.list()[pick % device.list().length]?.id);
    },
    async pickUpTogether(device, pick) {
      if (!device.shown()) await type(device);
      await device.engine.sync();
      const other = devices.find((candidate) => candidate !== device);
      await act(other, "sync");
      if (other.drafts.find(device.editor.id)) other.openEditor(device.editor.id);
      else moves.open(other, pick);
    },
    close: (device) => device.closeEditor(),
    discard(device) {
      const draft = device.shown();
      if (!draft) return undefined;
      partsOf(draft).forEach((part) => givenUp.add(part));
      device.closeEditor();
      return device.engine.discard(draft.id);
    },
    save: (device) => device.engine.send(),
    sync: (device) => device.engine.sync(),
    restart: (device) => device.restart(),
    deliverLate: (device) => device.deliverLate(),
    wait: (device) => device.passTime(),
    typeWhileSaving: (device) => Promise.all([device.engine.send(), setImmediate().then(() => type(device))]),
    typeWhilePublishing: (device) => Promise.all([publish(device), setImmediate().then(() => type(device))]),
    restartWhileSaving(device) {
      device.engine.send();
      return setImmediate().then(device.restart);
    },
  };

  /** Makes a move on a line in the given state, and waits for all that it starts. */
  async function act(device, move, line = "up", pick = 0) {
    device.line = line;
    const outcome = await moves[move](device, pick);
    await device.settle();
    return outcome;
  }

  /** Mends the lines, lets both devices catch up, and returns what the account then holds. */
  async function finish() {
    for (const move of ["close", "deliverLate", "sync", "sync", "sync"])
      for (const device of devices) await act(device, move);

    const [drafts, ads] = [await farmer.all("/me/drafts"), await farmer.all("/me/ads")];
    for (const device of devices) {
      const work = (list, photos) =>
        list.map((one) => JSON.stringify([one.id, one.content, one[photos]])).sort();
      assert.deepEqual(work(device.list(), "photos"), work(drafts, "photoSlots"), "the devices agree");
    }
    for (const ad of ads) {
      const [first, now] = [firstSeen.get(ad.id), ad].map(({ description, photos, updatedAt }) => [
        description,
        photos,
        updatedAt,
      ]);
      assert.deepEqual(now, first, "no post changed");
      assert.ok(!drafts.some(({ id }) => id === ad.id), "a published draft is gone");
    }

    const posted = ads.map(({ description, photos }) => [
      ...description.split(" ").slice(2),
      ...photos.map(keyOf),
    ]);
    const drafted = drafts.map(({ content, photos }) => [...content.words, ...photos.map(keyOf)]);
    const kept = new Set([...posted.flat(), ...drafted.flat(), ...givenUp]);
    assert.deepEqual(
      made.filter((part) => !kept.has(part)),
      [],
      "nothing is lost",
    );

    for (const parts of [...posted, ...drafted]) {
      const photos = parts.filter((part) => part.startsWith("p"));
      assert.deepEqual(
        photos,
        made.filter((part) => photos.includes(part)),
        "photos keep their order",
      );
    }
    // A second post or draft is right only for words or photos that the others lack.
    const versions = [...posted, ...drafted].map(String);
    assert.equal(new Set(versions).size, versions.length, `no draft is there twice: ${versions.join(" | ")}`);
    return { posted, drafted };
  }

  return { farmer, devices, act, finish };
}

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const step = (devices, moves) =>
  fc.tuple(
    fc.nat(devices - 1),
    weighted(moves),
    weighted({ up: 5, down: 1, losesResponses: 2, delays: 1 }),
    fc.nat(3),
  );

const WRITING = { type: 6, addPhoto: 2, save: 4, typeWhileSaving: 2, sync: 4, deliverLate: 1, wait: 1 };
const ANYTHING = {
  ...WRITING,
  open: 2,
  pickUpTogether: 4,
  close: 1,
  publish: 4,
  typeWhilePublishing: 1,
  discard: 1,
  restart: 1,
  restartWhileSaving: 1,
};

const holds = (steps, check, numRuns) =>
  fc.assert(fc.asyncProperty(fc.array(steps, { minLength: 1, maxLength: 40, size: "max" }), check), {
    seed: SEED,
    numRuns,
  });

test("two devices in any order lose nothing, post no draft twice and change no post", () =>
  holds(
    step(2, ANYTHING),
    async (steps) => {
      const { devices, act, finish } = await startFarmer();
      await act(devices[0], "pickUpTogether");
      for (const [index, ...move] of steps) await act(devices[index], ...move);
      await finish();
    },
    RUNS,
  ));

test("one device never conflicts with itself, whatever the line does", () =>
  holds(
    step(1, { ...WRITING, restart: 2, restartWhileSaving: 1 }),
    async (steps) => {
      const {
        devices: [device],
        act,
        finish,
      } = await startFarmer();
      await act(device, "type");
      for (const [, ...move] of steps) {
        await act(device, ...move);
        await act(device, "open", device.line);
      }
      await act(device, "sync");
      await act(device, "publish", "losesResponses");
      assert.equal(await act(device, "publish"), "published");
      const { posted, drafted } = await finish();
      assert.deepEqual([posted.length, drafted], [1, []]);
    },
    Math.ceil(RUNS / 3),
  ));

/** Plays moves such as "A type down", and returns the outcome of the last with what the account holds. */
async function play(...script) {
  const { devices, act, finish } = await startFarmer();
  let outcome;
  for (const [name, ...move] of script.map((line) => line.split(" ")))
    outcome = await act(devices["AB".indexOf(name)], ...move);
  return { outcome, ...(await finish()) };
}

const SHARED = ["A type", "A save", "B sync", "B open"];

test("words typed into a draft that is published elsewhere become a new draft", async () => {
  assert.deepEqual(await play(...SHARED, "B type", "B publish", "A type", "A publish"), {
    outcome: "draft_published",
    posted: [["w0", "w1"]],
    drafted: [["w0", "w2"]],
  });
});

test("a draft that is published elsewhere leaves no old half, even if its save's response was lost", async () => {
  const script = ["A type", "A save losesResponses", "B sync", "B open", "B type", "B publish", "A publish"];
  assert.deepEqual(await play(...script), { outcome: "published", posted: [["w0", "w1"]], drafted: [] });
});

test("a draft is not published behind the back of a device that has added to it", async () => {
  assert.deepEqual(await play(...SHARED, "B type", "B save", "A publish"), {
    outcome: "draft_changed",
    posted: [],
    drafted: [["w0", "w1"]],
  });
});

test("photos added offline upload with no editor open, in order, and reach the device that is typing", async () => {
  const offline = ["A addPhoto down", "A addPhoto down", "A addPhoto down", "A restart", "A save"];
  const script = [
    ...offline,
    "B sync",
    "B open",
    "B type",
    "B save",
    "A sync",
    "B type",
    "B sync",
    "B publish",
  ];
  assert.deepEqual(await play(...script), {
    outcome: "published",
    posted: [["w3", "w4", "p0", "p1", "p2"]],
    drafted: [],
  });
});

test("a save or an upload that gets no response is tried again by itself, ever less often", async () => {
  const { farmer, devices, act } = await startFarmer();
  const [device] = devices;
  const stored = async () =>
    (await farmer.all("/me/drafts")).map(({ content, photos }) => [content.words, photos.length]);

  await act(device, "type");
  await act(device, "save", "down");
  await act(device, "wait");
  assert.deepEqual(await stored(), [[["w0"], 0]]);

  await act(device, "addPhoto", "down");
  for (const line of ["down", "down", "up", "up"]) await act(device, "wait", line);
  assert.deepEqual(await stored(), [[["w0"], 1]]);
  assert.deepEqual(device.waits, [10_000, 10_000, 20_000, 40_000]);
});

test("drafts that release 0.1.0 left on a device reach the account whole", async () => {
  const farmer = await world.farmer();
  const [unsent, waiting, discarded] = [randomUUID(), randomUUID(), randomUUID()];
  const disk = new Map();
  for (const [id, rest] of [
    [unsent, { content: { title: "Elma ve armut" }, isSynced: false }],
    [waiting, { content: { title: "Elma" }, photos: [{ key: "a.jpg", url: null }], isSynced: true }],
    [discarded, { content: {}, isSynced: false, isDiscarded: true }],
  ]) {
    const { revision, updatedAt } = await farmer.ok.put(`/me/drafts/${id}`, { content: { title: "Elma" } });
    disk.set(
      `draft:${id}`,
      JSON.stringify({ id, ownerId: farmer.id, kind: "ad", photos: [], revision, updatedAt, ...rest }),
    );
  }

  const device = await startDevice(farmer, disk);
  device.files.set("a.jpg", PHOTO);
  await device.engine.sync();
  await device.settle();
  const stored = (await farmer.all("/me/drafts")).map(({ id, content, photos }) => [
    id,
    content.title,
    photos.length,
  ]);
  assert.deepEqual(stored, [
    [waiting, "Elma", 1],
    [unsent, "Elma ve armut", 0],
  ]);
});
