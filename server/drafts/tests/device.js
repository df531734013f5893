import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createDraftEngine } from "#app/api/draftEngine.js";
import { createDraftStore } from "#app/stores/draftStore.js";

function storageOn(disk) {
  return {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key)]).filter(([, value]) => value),
    removeItem: async (key) => disk.delete(key),
  };
}

/**
 * The app's draft code on a line that a test controls. `line` is "up", "down", "losesResponses" or "delays",
 * which holds requests back until `deliverLate`. `files` maps a photo's key to its bytes. The app's
 * timers run out at `passTime`, and `waits` lists their lengths.
 */
export async function startDevice(user, disk = new Map()) {
  const device = { line: "up", disk, files: new Map(), uploadedKeys: new Map(), waits: [] };
  const timers = [];
  const late = [];
  const pending = new Set();

  async function transmit(request) {
    const { line } = device;
    if (line === "delays") late.push(request);
    const { status, body } = line === "up" || line === "losesResponses" ? await request() : {};
    if (line !== "up") throw new Error("No response");
    if (status >= 400) throw Object.assign(new Error(body.message), { status, code: body.code });
    return body;
  }

  function call(request) {
    const outcome = transmit(request);
    const settled = outcome.catch(() => {}).then(() => pending.delete(settled));
    pending.add(settled);
    return outcome;
  }

  /** Waits until the device has nothing more under way. */
  async function settle() {
    await setImmediate();
    if (pending.size > 0) await Promise.all(pending).then(settle);
  }

  /** Ends the app wherever it is, and starts it from the disk. */
  async function restart() {
    const run = {};
    device.run = run;
    const whileRunning =
      (work) =>
      (...input) =>
        device.run === run ? work(...input) : new Promise(() => {});
    const storage = storageOn(disk);
    device.editor = null;
    device.drafts = createDraftStore(
      { ...storage, removeItem: whileRunning(storage.removeItem) },
      whileRunning(async (key, value) => Boolean(disk.set(key, value))),
    );
    device.call = whileRunning(call);
    const send = device.call;
    device.engine = createDraftEngine({
      drafts: device.drafts,
      account: {
        list: async () => (await send(async () => ({ body: { items: await user.all("/me/drafts") } }))).items,
        save: (id, draft) => send(() => user.put(`/me/drafts/${id}`, draft)),
        discard: (id, revision) => send(() => user.delete(`/me/drafts/${id}?revision=${revision}`)),
      },
      async upload(key) {
        if (!device.files.has(key)) return null;
        const { url } = await send(() => user.upload(device.files.get(key)));
        device.uploadedKeys.set(url, key);
        return url;
      },
      session: () => ({ ownerId: user.id, canSync: true }),
      wait(milliseconds) {
        device.waits.push(milliseconds);
        return new Promise((resolve) => timers.push(whileRunning(resolve)));
      },
      writer: randomUUID(),
      device: "phone",
    });
    await device.drafts.load();
  }

  await restart();
  return Object.assign(device, {
    restart,
    settle,
    list: () => device.drafts.allOf(user.id).filter(({ isDiscarded }) => !isDiscarded),
    shown: () => device.drafts.find(device.editor?.id),
    passTime: () => timers.splice(0).forEach((runOut) => runOut()),
    async deliverLate() {
      for (const request of late.splice(0).reverse()) await request();
    },
    openEditor(id = randomUUID()) {
      device.editor?.close();
      device.editor = device.engine.editorOf(id, {
        ownerId: user.id,
        kind: "ad",
        content: { words: [] },
        photos: [],
      });
      device.editor.open();
    },
    closeEditor() {
      device.editor?.close();
      device.editor = null;
    },
  });
}
