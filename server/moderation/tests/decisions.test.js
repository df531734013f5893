import assert from "node:assert/strict";
import { test } from "node:test";

import { dayAt } from "@tarim-agi/rules/days";
import { WRONG_CATEGORY } from "@tarim-agi/rules/reports";
import { DAY } from "@tarim-agi/rules/time";

import { idsOf } from "#server/testing/client.js";
import { applyForBadge, sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { hideAs, newMembers, REASON, reportAs, sampleReport } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { startWorld } from "#server/testing/world.js";

const causesOf = async (owner, path) => (await owner.ok.get(path)).hiddenCauses;

test("moderators who decide at once give one result, one entry and one notice", async (t) => {
  const world = await startWorld(t);
  const [farmer, first, second] = await Promise.all([world.farmer(), world.moderator(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  const reports = await reportAs(await newMembers(world), "ad", ad);

  const answers = await Promise.all([
    first.post(`/moderation/reports/${reports[0].id}/hide`, REASON),
    second.post(`/moderation/reports/${reports[1].id}/dismiss`),
    second.post(`/moderation/reports/${reports[2].id}/hide`, REASON),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [204, 422, 422]);

  const log = await first.all("/moderation/log");
  assert.equal(log.length, 1);
  assert.deepEqual(await causesOf(farmer, `/ads/${ad.id}`), log[0].action === "hide" ? ["moderator"] : []);
  // The automatic hiding, and the decision.
  assert.equal((await farmer.all("/notifications")).length, 2);
});

test("nothing that an owner does revives a hidden item, and undoing does", async (t) => {
  const world = await startWorld(t);
  const [expert, moderator] = await Promise.all([world.expert(), world.moderator()]);
  const service = await expert.ok.post("/services", sampleService());
  const path = `/services/${service.id}`;
  await hideAs(moderator, "service", service);

  await expert.put(path, { title: "Başka bir başlık" });
  await expert.post(`${path}/pause`);
  await expert.post(`${path}/resume`);
  await expert.ok.put("/me", { type: "member" });
  await expert.ok.put("/me", { type: "expert" });
  assert.deepEqual(await causesOf(expert, path), ["moderator"]);

  const [hiding] = await moderator.all("/moderation/hidings");
  assert.deepEqual([hiding.owner.id, hiding.reason, hiding.itemStatus], [expert.id, REASON.reason, "hidden"]);
  await moderator.ok.post(`/moderation/hidings/${hiding.id}/undo`);
  assert.deepEqual(await causesOf(expert, path), []);
  assert.deepEqual(await moderator.all("/moderation/hidings"), []);

  const history = await moderator.all(`/moderation/log?subject=${expert.id}`);
  assert.deepEqual(
    history.map((entry) => [entry.action, entry.moderator.id]),
    [
      ["undo_hiding", moderator.id],
      ["hide", moderator.id],
    ],
  );
  assert.deepEqual(await moderator.all(`/moderation/log?subject=${moderator.id}`), []);
});

test("listings stay hidden until both the suspension and the profile's hiding are lifted", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  const account = `/moderation/profiles/${farmer.id}`;

  await moderator.ok.post(`${account}/suspend`, REASON);
  assert.equal((await moderator.post(`${account}/suspend`, REASON)).body.code, "already_decided");
  assert.equal((await farmer.post("/ads", sampleAd())).body.code, "suspended");
  assert.match((await farmer.all("/notifications"))[0].body, /Kapora/);
  assert.equal((await moderator.all("/moderation/suspensions"))[0].targetId, farmer.id);

  await hideAs(moderator, "profile", farmer);
  await moderator.ok.post(`${account}/lift-suspension`);
  assert.deepEqual(await causesOf(farmer, "/me"), ["moderator"]);
  assert.deepEqual(await causesOf(farmer, `/ads/${ad.id}`), ["owner_moderated"]);

  const [hiding] = await moderator.all("/moderation/hidings");
  await moderator.ok.post(`/moderation/hidings/${hiding.id}/undo`);
  await world.visitor.ok.get(`/ads/${ad.id}`);
  await farmer.ok.post("/ads", sampleAd());
});

test("no moderator is suspended, by themselves or by another", async (t) => {
  const world = await startWorld(t);
  const [first, second] = await Promise.all([world.moderator(), world.moderator()]);
  const suspension = `/moderation/profiles/${first.id}/suspend`;
  assert.equal((await first.post(suspension, REASON)).body.code, "own_case");
  assert.equal((await second.post(suspension, REASON)).body.code, "moderator_protected");
});

test("an owner can read a decision's reason for as long as it stands", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const ad = await farmer.ok.post("/ads", sampleAd());
  await hideAs(moderator, "ad", ad);
  world.travel(100 * DAY);
  await world.runJob("prune-notifications");

  const [{ id, targetId, reason }] = await farmer.all("/me/sanctions");
  assert.deepEqual([targetId, reason, await moderator.all("/me/sanctions")], [ad.id, REASON.reason, []]);
  await moderator.ok.post(`/moderation/hidings/${id}/undo`);
  assert.deepEqual(await farmer.all("/me/sanctions"), []);
});

test("an owner is not told of a restoring while another decision hides the item", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const [{ id }] = await reportAs(await newMembers(world), "profile", farmer);
  await moderator.ok.post(`/moderation/profiles/${farmer.id}/suspend`, REASON);
  await moderator.ok.post(`/moderation/reports/${id}/dismiss`);

  assert.deepEqual(await causesOf(farmer, "/me"), ["suspension"]);
  assert.equal((await farmer.all("/notifications"))[0].title, "Hesabınız askıya alındı");
});

test("a suspension can uphold the account's open reports, each as a decision that can be undone", async (t) => {
  const world = await startWorld(t);
  const [farmer, other, moderator] = await Promise.all([world.farmer(), world.farmer(), world.moderator()]);
  const [ad, unreported, othersAd] = await Promise.all(
    [farmer, farmer, other].map((owner) => owner.ok.post("/ads", sampleAd())),
  );
  const topic = await farmer.ok.post("/topics", sampleTopic());
  const reporters = await newMembers(world);
  for (const [type, item] of [
    ["ad", ad],
    ["topic", topic],
    ["profile", farmer],
    ["ad", othersAd],
  ])
    await reportAs(reporters, type, item);
  const readAd = () => moderator.ok.get(`/moderation/items/ad/${ad.id}`);
  assert.equal((await readAd()).owner.waitingCount, 3);

  await moderator.ok.post(`/moderation/profiles/${farmer.id}/suspend`, { ...REASON, settleReports: true });
  assert.deepEqual(
    (await moderator.all("/moderation/reports")).map(({ targetId }) => targetId),
    [othersAd.id],
  );
  assert.deepEqual(
    (await moderator.all(`/moderation/log?subject=${farmer.id}`)).map(({ action }) => action),
    ["suspend", "hide", "hide"],
  );
  assert.match((await farmer.all("/notifications"))[0].body, /2 içeriğiniz de gizlendi/);

  await moderator.ok.post(`/moderation/profiles/${farmer.id}/lift-suspension`);
  const paths = [`/profiles/${farmer.id}`, `/ads/${unreported.id}`, `/ads/${ad.id}`, `/topics/${topic.id}`];
  const statuses = () => Promise.all(paths.map(async (path) => (await world.visitor.get(path)).status));
  assert.deepEqual(await statuses(), [200, 200, 404, 404]);
  await moderator.ok.post(`/moderation/hidings/${(await readAd()).hiding.id}/undo`);
  assert.deepEqual(await statuses(), [200, 200, 200, 404]);
});

test("the queue is filtered by any report's reason, by kind and by owner, and decided several at a time", async (t) => {
  const world = await startWorld(t);
  const [farmer, moderator] = await Promise.all([world.farmer(), world.moderator()]);
  const [first, second] = await newMembers(world, 2);
  const ad = await farmer.ok.post("/ads", sampleAd());
  const report = async (user, ...what) => (await user.ok.post("/reports", sampleReport(...what))).id;
  const onAd = await report(first, "ad", ad);
  await report(second, "ad", ad, { reason: WRONG_CATEGORY });
  const onProfile = await report(first, "profile", second, { reason: "Kendi sözlerim" });
  const onModerator = await report(first, "profile", moderator);

  for (const [query, ids] of [
    [`reason=${WRONG_CATEGORY}`, [onAd]],
    ["reason=Diğer", [onProfile]],
    ["targetType=profile", [onProfile]],
    [`owner=${farmer.id}`, [onAd]],
    [`targetType=profile&reason=${WRONG_CATEGORY}`, []],
  ]) {
    const { items, count } = await moderator.ok.get(`/moderation/reports?${query}`);
    assert.deepEqual([idsOf(items), count], [ids, ids.length], query);
  }

  const hideAll = () =>
    moderator.ok.post("/moderation/reports/decisions", {
      decision: "hide",
      ids: [onModerator, onAd, onProfile],
    });
  assert.deepEqual(await hideAll(), { decided: [onAd, onProfile], skipped: [onModerator] });
  assert.deepEqual((await hideAll()).decided, []);
  assert.deepEqual(
    [(await moderator.all("/moderation/log")).length, (await moderator.all("/moderation/hidings")).length],
    [2, 2],
  );
});

test("a correction refiles an item, tells its owner, settles only what it mends, and outlasts an edit", async (t) => {
  const world = await startWorld(t);
  const [farmer, expert, moderator] = await Promise.all([world.farmer(), world.expert(), world.moderator()]);
  const correct = (targetType, { id }, filing) =>
    moderator.post("/moderation/corrections", { targetType, targetId: id, ...filing });
  const ad = await farmer.ok.post("/ads", sampleAd({ title: "Ekmeklik buğday" }));
  const [suspicious, ...others] = await newMembers(world);
  await reportAs([suspicious], "ad", ad);
  for (const user of others)
    await user.ok.post("/reports", sampleReport("ad", ad, { reason: WRONG_CATEGORY }));

  const filing = { categoryId: 3, productId: "domates" };
  assert.equal((await correct("ad", ad, filing)).status, 204);
  assert.equal((await correct("ad", ad, filing)).body.code, "unchanged");
  const [entry] = await moderator.all("/moderation/log");
  assert.match(`${entry.action} ${entry.reason}`, /^correct Kategori: .+ → .+\nÜrün: .+ → Domates$/);
  assert.ok((await farmer.all("/notifications")).some(({ body }) => body.includes(entry.reason)));
  assert.equal((await moderator.all("/moderation/reports"))[0].reportCount, 1);
  await farmer.ok.put(`/ads/${ad.id}`, { price: 11 });
  assert.deepEqual(idsOf(await world.visitor.all("/ads?category=3&product=domates")), [ad.id]);

  const service = await expert.ok.post("/services", sampleService());
  const topic = await farmer.ok.post("/topics", sampleTopic());
  await correct("service", service, { categoryId: 101 });
  await correct("topic", topic, { categoryId: 212 });
  assert.equal((await world.visitor.ok.get(`/services/${service.id}`)).categoryId, 101);
  assert.equal((await world.visitor.ok.get(`/topics/${topic.id}`)).forumId, 212);
  for (const wrong of [
    ["service", service, { categoryId: 3 }],
    ["ad", ad, { productId: "yok" }],
    ["profile", farmer, filing],
  ])
    assert.equal((await correct(...wrong)).body.code, "invalid");
});

test("the overview counts what is public, what was new on each day, and the longest wait", async (t) => {
  const world = await startWorld(t);
  const [farmer, expert, moderator] = await Promise.all([world.farmer(), world.expert(), world.moderator()]);
  const read = () => moderator.ok.get("/moderation/overview");
  assert.equal((await read()).oldestWaitingAt, null);
  const old = await farmer.ok.post("/ads", sampleAd());
  const { createdAt } = await applyForBadge(expert);
  world.travel(2 * DAY);
  await reportAs([expert], "ad", old);
  await hideAs(moderator, "ad", await farmer.ok.post("/ads", sampleAd()));
  await expert.ok.post("/services", sampleService());
  await farmer.ok.post("/topics", sampleTopic());

  const { days, ...totals } = await read();
  assert.deepEqual(totals, {
    accounts: { member: 1, farmer: 1, expert: 1 },
    ads: 1,
    adsByProvince: [{ provinceId: old.provinceId, count: 1 }],
    services: 1,
    topics: 1,
    oldestWaitingAt: createdAt,
  });
  assert.deepEqual(days.at(-1), {
    day: dayAt(world.context.now()),
    accounts: 0,
    ads: 1,
    services: 1,
    topics: 1,
  });
  assert.deepEqual([days.length, days.at(-3).accounts, days.at(-3).ads], [30, 3, 1]);
});
