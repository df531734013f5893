import assert from "node:assert/strict";
import { test } from "node:test";

import { REPORT_REASONS } from "@tarim-agi/rules/reports";
import { DAY } from "@tarim-agi/rules/time";

import { newMembers, reportAs, sampleReport } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

async function startWithAd(t) {
  const world = await startWorld(t);
  const [farmer, moderator, reporters] = await Promise.all([
    world.farmer(),
    world.moderator(),
    newMembers(world),
  ]);
  const { url: photo } = await farmer.ok.upload();
  const ad = await farmer.ok.post("/ads", sampleAd({ photos: [photo] }));
  const isPublic = async () => (await world.visitor.get(`/ads/${ad.id}`)).status === 200;
  return { world, farmer, moderator, reporters, ad, photo, isPublic };
}

test("one account counts once, and the third account hides the item", async (t) => {
  const { farmer, reporters, ad, isPublic } = await startWithAd(t);
  const [first, second, third] = reporters;

  const repeated = await reportAs([first, first, first], "ad", ad);
  assert.equal(new Set(repeated.map(({ id }) => id)).size, 1);
  assert.equal((await farmer.post("/reports", sampleReport("ad", ad))).body.code, "own_content");
  await reportAs([second], "ad", ad);
  assert.ok(await isPublic());

  await reportAs([third], "ad", ad);
  assert.ok(!(await isPublic()));
  assert.equal((await third.post("/reports", sampleReport("ad", ad))).status, 200);
  assert.deepEqual((await farmer.ok.get(`/ads/${ad.id}`)).hiddenCauses, ["reports"]);
});

test("a repeated report's new words reach the moderator, once, and it still counts once", async (t) => {
  const { moderator, ad, reporters } = await startWithAd(t);
  const report = (words) => reporters[0].post("/reports", sampleReport("ad", ad, words));
  const again = { reason: REPORT_REASONS[3], note: "Kapora istedi" };
  for (const words of [{ note: "Fiyat çok düşük" }, { note: "Fiyat çok düşük" }, again, again])
    await report(words);

  const [{ reportCount, reports }] = await moderator.all("/moderation/reports");
  assert.deepEqual(
    [reportCount, reports[0].reason, reports[0].note],
    [1, REPORT_REASONS[0], "Fiyat çok düşük\nYanlış kategori: Kapora istedi"],
  );

  const codes = [];
  for (const letter of "abcdefghij") codes.push((await report({ note: letter.repeat(500) })).body.code);
  assert.deepEqual(codes.slice(-2), [undefined, "report_full"]);
});

test("reports sent at once hide the item once, and users may report each other at once", async (t) => {
  const { world, farmer, ad, reporters } = await startWithAd(t);
  const crowd = [...reporters, ...(await newMembers(world))];

  const answers = await Promise.all(crowd.map((user) => user.post("/reports", sampleReport("ad", ad))));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 201, 201, 404, 404, 404]);
  assert.equal((await farmer.all("/notifications")).length, 1);

  await Promise.all(crowd.map((user, index) => reportAs([user], "profile", crowd[index ^ 1])));
});

test("an account files ten reports a day", async (t) => {
  const {
    world,
    farmer,
    reporters: [reporter],
  } = await startWithAd(t);
  const ads = await Promise.all(Array.from({ length: 12 }, () => farmer.ok.post("/ads", sampleAd())));

  const answers = await Promise.all(ads.map((ad) => reporter.post("/reports", sampleReport("ad", ad))));
  const refused = ads.filter((_ad, index) => answers[index].status === 429);
  assert.equal(refused.length, 2);

  world.travel(DAY);
  await reportAs([reporter], "ad", refused[0]);
});

test("editing, changing type and deleting leave the evidence in the queue", async (t) => {
  const { world, farmer, moderator, reporters, ad, photo } = await startWithAd(t);
  await reportAs([reporters[0]], "ad", ad);
  await farmer.ok.put(`/ads/${ad.id}`, { title: "Masum bir başlık", photos: [] });
  await reportAs([reporters[1]], "ad", ad);

  const [edited] = await moderator.all("/moderation/reports");
  assert.deepEqual([edited.content.title, edited.currentContent.title], [ad.title, "Masum bir başlık"]);
  assert.deepEqual(
    edited.reports.map(({ content }) => content?.title),
    [undefined, "Masum bir başlık"],
  );

  await farmer.ok.put("/me", { type: "member" });
  await farmer.ok.delete(`/ads/${ad.id}`);
  const sweep = () => (world.travel(8 * DAY), world.runJob("sweep-uploads"));
  await sweep();
  const [deleted] = await moderator.all("/moderation/reports");
  assert.deepEqual([deleted.itemStatus, deleted.content.photos], ["deleted", [photo]]);
  await moderator.ok.get(photo);

  await moderator.ok.post(`/moderation/reports/${deleted.id}/hide`);
  await sweep();
  assert.equal((await moderator.get(photo)).status, 404);
});

test("the queue groups by item, oldest first, across pages", async (t) => {
  const { farmer, moderator, reporters } = await startWithAd(t);
  const ads = [];
  for (let index = 0; index < 22; index += 1) {
    ads.push(await farmer.ok.post("/ads", sampleAd()));
    await reportAs([reporters[index % 3]], "ad", ads[index]);
  }
  await reportAs([reporters[1]], "ad", ads[0]);

  const queue = await moderator.all("/moderation/reports");
  assert.deepEqual(
    queue.map(({ targetId }) => targetId),
    ads.map(({ id }) => id),
  );
  assert.deepEqual([queue[0].reportCount, queue[0].reports[1].reporter.id], [2, reporters[1].id]);
  assert.deepEqual(await moderator.ok.get("/moderation/summary"), {
    verificationRequests: 0,
    reports: 22,
    deletionRequests: 0,
    earlyDeletions: 0,
  });
});

test("dismissal restores the item, and only other accounts can hide it again", async (t) => {
  const { world, moderator, reporters, ad, isPublic } = await startWithAd(t);
  const [{ id }] = await reportAs(reporters, "ad", ad);
  await moderator.ok.post(`/moderation/reports/${id}/dismiss`);
  assert.deepEqual(await moderator.all("/moderation/reports"), []);

  await reportAs(reporters, "ad", ad);
  assert.ok(await isPublic());
  assert.equal((await moderator.all("/moderation/reports"))[0].reportCount, 3);

  await reportAs(await newMembers(world), "ad", ad);
  assert.ok(!(await isPublic()));
});

test("reports hide a profile's page but not its ads, and never a moderator's", async (t) => {
  const { world, farmer, moderator, reporters, isPublic } = await startWithAd(t);
  await reportAs(reporters, "profile", farmer);
  assert.equal((await world.visitor.get(`/profiles/${farmer.id}`)).status, 404);
  assert.ok(await isPublic());

  const [{ id }] = await reportAs(reporters, "profile", moderator);
  await world.visitor.ok.get(`/profiles/${moderator.id}`);
  assert.equal((await moderator.all("/moderation/reports")).length, 1);
  assert.equal((await moderator.post(`/moderation/reports/${id}/dismiss`)).body.code, "own_case");
});

test("the owner reads a listed reason, never a reporter's own words", async (t) => {
  const { farmer, moderator, reporters, ad } = await startWithAd(t);
  const words = "Komşusuyum";
  const { id } = await reporters[0].ok.post("/reports", sampleReport("ad", ad, { reason: words }));
  await reporters[1].ok.post("/reports", sampleReport("ad", ad, { reason: REPORT_REASONS[2], note: words }));
  await moderator.ok.post(`/moderation/reports/${id}/hide`);

  const [notice] = await farmer.all("/notifications");
  assert.deepEqual([notice.kind, notice.targetId], ["moderation_notice", ad.id]);
  assert.equal(notice.body, `“${ad.title}”\nGerekçe: ${REPORT_REASONS[2]}`);
  const exported = JSON.stringify(await farmer.ok.get("/me/export"));
  for (const secret of [words, reporters[0].id, moderator.id]) assert.ok(!exported.includes(secret));
});
