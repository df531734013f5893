import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { test } from "node:test";

import { idsOf } from "#server/testing/client.js";
import { applyForBadge, grantBadge, sampleRequest, sampleService } from "#server/testing/experts.js";
import { samplePdf } from "#server/testing/pdfs.js";
import { connectSocket, nextEvent } from "#server/testing/sockets.js";
import { startWorld } from "#server/testing/world.js";
import { cancelPendingRequest } from "#server/verification/actions.js";

const QUEUE = "/moderation/verification-requests";
const REASON = { reason: "Belge okunmuyor." };
const noticesOf = (user) => user.all("/notifications");
const revocationOf = ({ id }) => `/moderation/profiles/${id}/revoke-verification`;

async function start(t) {
  const world = await startWorld(t);
  return {
    world,
    expert: await world.expert({ displayName: "Ayşe Demir" }),
    moderator: await world.moderator(),
    decisionsOn: (user) =>
      world.context.db.selectFrom("moderationLog").selectAll().where("subjectId", "=", user.id).execute(),
  };
}

test("approval gives the badge and a live notification, and later edits keep what was checked", async (t) => {
  const { world, expert, moderator, decisionsOn } = await start(t);
  await expert.ok.post("/services", sampleService());
  const notice = nextEvent(await connectSocket(t, expert), "notification");
  await grantBadge(moderator, expert);

  const { kind, targetType, targetId } = await notice;
  assert.deepEqual([kind, targetType, targetId], ["verification_result", "profile", expert.id]);
  assert.equal((await decisionsOn(expert))[0].moderatorId, moderator.id);
  assert.equal((await world.visitor.all("/services?verified=true")).length, 1);
  assert.equal(
    (await expert.post("/verification-requests", await sampleRequest(expert))).body.code,
    "already_verified",
  );

  await expert.ok.put("/me", { displayName: "Ayşe Kaya", profession: "Veteriner Hekim", type: "farmer" });
  const { verified, badge } = await world.visitor.ok.get(`/profiles/${expert.id}`);
  assert.deepEqual([verified, badge.profession, badge.name], [true, "Ziraat Mühendisi", "Ayşe Demir"]);
});

test("parallel requests leave one pending, and a repeated id answers the first", async (t) => {
  const { world, expert, moderator } = await start(t);
  const content = await sampleRequest(expert);
  const answers = await Promise.all(
    [1, 2, 3, 4, 5].map(() => expert.post("/verification-requests", content)),
  );
  assert.equal(answers.filter(({ body }) => body.code === "request_pending").length, 4);

  const { id } = answers.find(({ status }) => status === 201).body;
  assert.equal((await expert.post("/verification-requests", { ...content, id })).status, 200);
  assert.deepEqual(idsOf(await moderator.all(QUEUE)), [id]);
  const other = await world.expert();
  assert.equal((await other.post("/verification-requests", await sampleRequest(other, { id }))).status, 422);
});

test("only an Expert applies, and only with a document of their own", async (t) => {
  const { world, expert } = await start(t);
  const farmer = await world.farmer();
  const foreign = await sampleRequest(farmer);
  assert.equal((await farmer.post("/verification-requests", foreign)).body.code, "experts_only");

  for (const documentUrl of [foreign.documentUrl, (await expert.ok.upload()).url, "belge.jpg", undefined]) {
    assert.ok(
      (await expert.post("/verification-requests", { ...foreign, documentUrl })).body.fields.documentUrl,
    );
  }
  const posing = await sampleRequest(expert, { profession: "Moderatör ✓" });
  assert.ok((await expert.post("/verification-requests", posing)).body.fields.profession);
  assert.equal((await expert.ok.get("/me")).verification, "none");
});

test("a simultaneous approve and reject give one result and one notification", async (t) => {
  const { world, moderator, decisionsOn } = await start(t);
  const colleague = await world.moderator();
  for (let round = 0; round < 4; round += 1) {
    const expert = await world.expert();
    const { id } = await applyForBadge(expert);
    const [approval, rejection] = await Promise.all([
      moderator.post(`${QUEUE}/${id}/approve`),
      colleague.post(`${QUEUE}/${id}/reject`, REASON),
    ]);

    assert.deepEqual([approval.status, rejection.status].sort(), [200, 422]);
    assert.equal(
      (await expert.ok.get("/me")).verification,
      approval.status === 200 ? "verified" : "rejected",
    );
    assert.deepEqual([(await noticesOf(expert)).length, (await decisionsOn(expert)).length], [1, 1]);
  }
});

test("only its owner and moderators fetch a document's pages, and nobody once the request ends", async (t) => {
  const { world, expert, moderator } = await start(t);
  const readers = [world.visitor, await world.expert(), expert, moderator];
  const statuses = (url) => Promise.all(readers.map(async (reader) => (await reader.get(url)).status));
  const endings = [
    (id) => expert.ok.delete(`/verification-requests/${id}`),
    () => cancelPendingRequest(world.context, expert.id),
    (id) => moderator.ok.post(`${QUEUE}/${id}/reject`, REASON),
    (id) => moderator.ok.post(`${QUEUE}/${id}/approve`),
  ];

  for (const end of endings) {
    const { url: documentUrl } = await expert.ok.upload(samplePdf({ pages: 2 }), "document");
    const { id, pageUrls, registryNumber } = await expert.ok.post("/verification-requests", {
      profession: "Zooteknist",
      documentUrl,
      registryNumber: " 42/1234 ",
    });
    const numberSeen = async () => (await moderator.ok.get(`${QUEUE}/${id}`)).registryNumber;
    assert.deepEqual([pageUrls.length, registryNumber, await numberSeen()], [2, undefined, "42/1234"]);
    for (const url of pageUrls) assert.deepEqual(await statuses(url), [401, 404, 200, 200]);
    await end(id);
    for (const url of pageUrls) assert.deepEqual(await statuses(url), [401, 404, 404, 404]);
    assert.equal(await numberSeen(), null);
  }
  const files = await readdir(world.context.files.place, { recursive: true });
  assert.deepEqual(
    files.filter((name) => name.endsWith(".jpg")),
    [],
  );
  assert.deepEqual(
    (await expert.all("/me/verification-requests")).map(({ status, documentUrl }) => documentUrl ?? status),
    ["approved", "rejected", "cancelled", "cancelled"],
  );
});

test("nobody gives themselves the badge, or ends another's request", async (t) => {
  const { world, expert, moderator } = await start(t);
  const { id, status } = await applyForBadge(expert, { status: "approved" });
  assert.equal(status, "pending");
  for (const path of [QUEUE, `${QUEUE}/${id}`, "/moderation/verified-profiles"]) {
    assert.deepEqual([(await world.visitor.get(path)).status, (await expert.get(path)).status], [401, 403]);
  }
  for (const path of [`${QUEUE}/${id}/approve`, `${QUEUE}/${id}/reject`, revocationOf(moderator)]) {
    assert.equal((await expert.post(path, REASON)).status, 403);
  }
  assert.equal((await moderator.delete(`/verification-requests/${id}`)).status, 404);

  await moderator.ok.put("/me", { type: "expert" });
  const own = await applyForBadge(moderator);
  assert.equal((await moderator.post(`${QUEUE}/${own.id}/approve`)).body.code, "own_case");
  assert.equal((await moderator.post(`${QUEUE}/${randomUUID()}/approve`)).status, 404);
});

test("a rejection needs a reason, and the queue shows it beside the next request", async (t) => {
  const { world, expert, moderator } = await start(t);
  const rejected = await applyForBadge(expert);
  const waiting = await applyForBadge(await world.expert());
  assert.ok((await moderator.post(`${QUEUE}/${rejected.id}/reject`, { reason: " " })).body.fields.reason);
  await moderator.ok.post(`${QUEUE}/${rejected.id}/reject`, REASON);
  assert.equal((await expert.delete(`/verification-requests/${rejected.id}`)).body.code, "already_decided");
  const again = await applyForBadge(expert);

  const { items, count } = await moderator.ok.get(QUEUE);
  assert.deepEqual([idsOf(items), count], [[waiting.id, again.id], 2]);
  assert.deepEqual(
    [items[1].profile.displayName, items[1].earlierRequests[0].reason],
    ["Ayşe Demir", REASON.reason],
  );
  assert.deepEqual(await moderator.ok.get(`${QUEUE}/${again.id}`), items[1]);
});

test("a revoked badge is gone everywhere, and its owner learns why and may apply again", async (t) => {
  const { world, expert, moderator } = await start(t);
  await expert.ok.post("/services", sampleService());
  for (const each of [expert, await world.expert()]) await grantBadge(moderator, each);
  assert.deepEqual(idsOf(await moderator.all("/moderation/verified-profiles?q=ayse")), [expert.id]);

  const answers = await Promise.all([1, 2].map(() => moderator.post(revocationOf(expert), REASON)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
  assert.equal((await noticesOf(expert)).filter(({ body }) => body === REASON.reason).length, 1);
  assert.equal((await world.visitor.ok.get(`/profiles/${expert.id}`)).badge, null);
  assert.deepEqual(await world.visitor.all("/services?verified=true"), []);

  const [{ status, reason }] = await expert.all("/me/verification-requests");
  assert.deepEqual([status, reason], ["revoked", REASON.reason]);
  await applyForBadge(expert);
});

test("a badge vouches only for the name that the moderator saw", async (t) => {
  const { expert, moderator } = await start(t);
  const { id, displayName } = await applyForBadge(expert);
  await expert.ok.put("/me", { displayName: "Başka Biri" });
  const approve = (seen) => moderator.post(`${QUEUE}/${id}/approve`, seen);

  for (const seen of [undefined, { displayName }])
    assert.equal((await approve(seen)).body.code, "name_changed");
  await approve({ displayName: "Başka Biri" });
  assert.equal((await expert.ok.get("/me")).badge.name, "Başka Biri");
});

test("a profession that the approval filled in goes with the badge, and the expert's own stays", async (t) => {
  const { expert, moderator } = await start(t);
  for (const profession of [null, "Ziraat Mühendisi"]) {
    await expert.ok.put("/me", { profession });
    await grantBadge(moderator, expert);
    await moderator.ok.post(revocationOf(expert), REASON);
    assert.equal((await moderator.ok.get(`/profiles/${expert.id}`)).profession, profession);
  }
});

test("a verified expert keeps the badge while applying for another profession, until that is approved", async (t) => {
  const { expert, moderator } = await start(t);
  await grantBadge(moderator, expert);
  const apply = (profession = "Veteriner Hekim") => applyForBadge(expert, { profession });
  async function standing() {
    const { verification, badge, profession } = await expert.ok.get("/me");
    return [verification, badge?.profession, profession];
  }
  const asBefore = ["verified", "Ziraat Mühendisi", "Ziraat Mühendisi"];

  const first = await apply();
  assert.deepEqual(await standing(), asBefore);
  const second = await expert.post(
    "/verification-requests",
    await sampleRequest(expert, { profession: "Zooteknist" }),
  );
  assert.equal(second.body.code, "request_pending");
  await expert.ok.delete(`/verification-requests/${first.id}`);
  await moderator.ok.post(`${QUEUE}/${(await apply()).id}/reject`, REASON);
  assert.deepEqual(await standing(), asBefore);

  await moderator.ok.post(`${QUEUE}/${(await apply()).id}/approve`);
  assert.deepEqual(await standing(), ["verified", "Veteriner Hekim", "Veteriner Hekim"]);
  await apply("Zooteknist");
  await moderator.ok.post(revocationOf(expert), REASON);
  assert.deepEqual(await standing(), ["pending", undefined, null]);
  assert.deepEqual(
    (await expert.all("/me/verification-requests")).map(({ status }) => status),
    ["pending", "revoked", "rejected", "cancelled", "replaced"],
  );
});
