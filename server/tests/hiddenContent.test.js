import assert from "node:assert/strict";
import { test } from "node:test";

import { sampleService } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { hideAs, newMembers, REASON, reportAs, signInAgain } from "#server/testing/moderation.js";
import { sampleAd } from "#server/testing/samples.js";
import { connectSocket } from "#server/testing/sockets.js";
import { plainWebApp } from "#server/testing/webApp.js";
import { startWorld } from "#server/testing/world.js";

const NEAR = "near=37.87,32.49";

/** A farmer and an expert with one item of each kind, and a reader who is tied to all of them. */
async function startScene(t) {
  const world = await startWorld(t, { settings: { RATE_LIMITS: "off" }, webApp: await plainWebApp(t) });
  const [farmer, expert, reader, moderator] = await Promise.all([
    world.farmer({ displayName: "Sakliciftlik" }),
    world.expert({ displayName: "Sakliuzman" }),
    world.member(),
    world.moderator(),
  ]);
  for (const owner of [farmer, expert]) {
    await reader.ok.post("/follows", { followeeId: owner.id });
    await owner.ok.post("/follows", { followeeId: reader.id });
  }

  const photos = {};
  for (const name of ["profile", "ad", "topic"]) photos[name] = await farmer.ok.upload();
  await farmer.ok.put("/me", { photoUrl: photos.profile.url });

  const question = await reader.ok.post("/topics", sampleTopic());
  const ad = await farmer.ok.post("/ads", sampleAd({ title: "Sakliilan buğday", photos: [photos.ad.url] }));
  const service = await expert.ok.post("/services", sampleService({ title: "Saklihizmet analiz" }));
  const topic = await farmer.ok.post(
    "/topics",
    sampleTopic({ title: "Saklikonu sorusu", categoryId: 201, photos: [photos.topic.url] }),
  );
  const reply = await farmer.ok.post("/replies", { topicId: question.id, body: "Sakliyanit" });
  await reader.ok.post("/replies", { topicId: topic.id, body: "Okurun yanıtı" });
  await reader.ok.put(`/topics/${question.id}/solution`, { replyId: reply.id });
  await reader.ok.put(`/me/favourites/${ad.id}`);
  await world.runJob("deliver-announcements");
  return { world, farmer, expert, reader, moderator, question, ad, service, topic, reply, photos };
}

/** Every list, record and page through which the scene could show. */
function windowsOn({ farmer, expert, reader, question, ad, service, topic, reply }) {
  const ofPerson = ({ id }) => [
    ...["", "/followers", "/following"].map((part) => `/profiles/${id}${part}`),
    ...[`/profil/${id}`, `/topics?author=${id}`, `/replies?author=${id}`],
  ];
  // prettier-ignore
  return [
    "/ads", "/ads?q=sakli", "/ads?sort=price_asc&per=kg", `/ads?sort=nearest&${NEAR}`, "/ads?province=42",
    `/ads?owner=${farmer.id}`, `/ads/${ad.id}`, `/ilan/${ad.id}`, "/pazar",
    "/services", "/services?q=sakli", `/services?${NEAR}`, `/services?owner=${expert.id}`,
    `/services/${service.id}`, `/hizmet/${service.id}`,
    "/profiles", "/profiles?q=sakli", `/profiles?${NEAR}&radius=50`, "/profiles/pins",
    ...[farmer, expert, reader].flatMap(ofPerson),
    "/topics", "/topics?q=sakli", `/topics?forum=${topic.forumId}`, `/konu/${topic.id}`,
    ...[topic, question].flatMap(({ id }) => [`/topics/${id}`, `/replies?topic=${id}`]), `/replies/${reply.id}`,
    "/me/favourites", "/notifications", "/me/export",
  ];
}

/** The windows in which a visitor or the reader finds a word. */
async function sightings(scene, word) {
  const shows = async (viewer, path) => {
    const { status, body } = await viewer.get(path);
    assert.ok([200, 401, 404].includes(status), `${path} answered ${status}`);
    return (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).includes(word);
  };
  const paths = windowsOn(scene);
  const seen = await Promise.all(
    paths.map(async (path) => (await shows(scene.world.visitor, path)) || shows(scene.reader, path)),
  );
  return paths.filter((_path, index) => seen[index]);
}

async function countsIn({ reader, farmer, expert, question }) {
  const page = async ({ id }) => (await reader.get(`/profiles/${id}`)).body;
  const { followerCount, followingCount } = await page(reader);
  return {
    ads: (await reader.ok.get("/ads/summary")).count,
    adsOnPage: (await page(farmer)).adCount,
    servicesOnPage: (await page(expert)).serviceCount,
    replies: (await reader.ok.get(`/topics/${question.id}`)).replyCount,
    unread: (await reader.ok.get("/notifications")).unreadCount,
    followerCount,
    followingCount,
  };
}

/** The names of the photos that a visitor or the reader cannot open. A moderator opens all, uncached. */
async function closedPhotos({ world, reader, moderator, photos }) {
  const closed = [];
  for (const [name, { url, thumbUrl }] of Object.entries(photos)) {
    const statuses = [(await world.visitor.get(url)).status, (await reader.get(thumbUrl)).status];
    const isClosed = statuses[0] === 404;
    assert.deepEqual(statuses, isClosed ? [404, 404] : [200, 200]);
    const { status, headers } = await moderator.get(url);
    assert.deepEqual(
      [status, headers.get("cache-control")],
      [200, isClosed ? "no-store" : "private, max-age=86400"],
    );
    if (isClosed) closed.push(name);
  }
  return closed;
}

const AT_START = {
  ads: 1,
  adsOnPage: 1,
  servicesOnPage: 1,
  replies: 1,
  unread: 4,
  followerCount: 2,
  followingCount: 2,
};

/** Checks that the words show, vanish everywhere with `hide`, and are back after what it returns. */
async function assertHides(scene, { words, counts, photos = [] }, hide) {
  const look = () => Promise.all(words.map((word) => sightings(scene, word)));
  const before = await look();
  assert.ok(before.every((paths) => paths.length >= 3));
  assert.deepEqual(await countsIn(scene), AT_START);

  const restore = await hide(scene);
  assert.deepEqual((await look()).flat(), []);
  assert.deepEqual(await countsIn(scene), { ...AT_START, ...counts });
  assert.deepEqual(await closedPhotos(scene), photos);

  await restore();
  assert.deepEqual(await look(), before);
  assert.deepEqual(await closedPhotos(scene), []);
}

const byReports = (type, name) => async (scene) => {
  const [{ id }] = await reportAs(await newMembers(scene.world), type, scene[name]);
  return () => scene.moderator.ok.post(`/moderation/reports/${id}/dismiss`);
};

const byModerator = (type, name) => async (scene) => {
  await hideAs(scene.moderator, type, scene[name]);
  const [{ id }] = await scene.moderator.all("/moderation/hidings");
  return () => scene.moderator.ok.post(`/moderation/hidings/${id}/undo`);
};

const bySuspension = (name) => async (scene) => {
  const account = `/moderation/profiles/${scene[name].id}`;
  await scene.moderator.ok.post(`${account}/suspend`, REASON);
  return () => scene.moderator.ok.post(`${account}/lift-suspension`);
};

const byDeletionRequest = (name) => async (scene) => {
  await scene[name].ok.post("/me/deletion-request");
  return async () => (await signInAgain(scene[name])).ok.delete("/me/deletion-request");
};

const ITEMS = {
  ad: { words: ["Sakliilan"], photos: ["ad"], counts: { ads: 0, adsOnPage: 0, unread: 3 } },
  service: { words: ["Saklihizmet"], counts: { servicesOnPage: 0, unread: 3 } },
  topic: { words: ["Saklikonu"], photos: ["topic"], counts: { unread: 3 } },
  reply: { words: ["Sakliyanit"], counts: { replies: 0, unread: 3 } },
};

const ONE_TIE_LESS = { followerCount: 1, followingCount: 1 };
const OWNERS = {
  farmer: {
    words: ["Sakliciftlik", "Sakliilan"],
    photos: ["profile", "ad"],
    counts: { ...ONE_TIE_LESS, ads: 0, adsOnPage: undefined, unread: 1 },
  },
  expert: {
    words: ["Sakliuzman", "Saklihizmet"],
    counts: { ...ONE_TIE_LESS, servicesOnPage: undefined, unread: 3 },
  },
};

for (const [type, expected] of Object.entries(ITEMS)) {
  test(`a hidden ${type} shows in no list, count, preview, photo or notification`, async (t) => {
    const scene = await startScene(t);
    for (const hide of [byReports, byModerator]) await assertHides(scene, expected, hide(type, type));
  });
}

for (const [name, expected] of Object.entries(OWNERS)) {
  test(`a hidden, suspended or leaving ${name} shows nowhere, and neither do their listings`, async (t) => {
    const scene = await startScene(t);
    await assertHides(scene, expected, byModerator("profile", name));

    // Their topics can still be read, without a name or a photo.
    const withTopics = expected.photos && {
      words: [...expected.words, scene.photos.topic.url],
      photos: [...expected.photos, "topic"],
    };
    for (const hide of [bySuspension(name), byDeletionRequest(name)])
      await assertHides(scene, { ...expected, ...withTopics }, hide);
  });
}

test("a profile that reports hid shows only as the owner of its listings", async (t) => {
  const scene = await startScene(t);
  await scene.farmer.ok.put("/me", { showExactLocation: true, lat: 37.918273, lng: 32.645546 });
  await byReports("profile", "farmer")(scene);
  const elsewhere = (await sightings(scene, "Sakliciftlik")).filter(
    (path) => !/^\/(ads|ilan|pazar|me\/favourites)/.test(path),
  );
  assert.deepEqual(elsewhere, []);
  assert.deepEqual(await sightings(scene, "37.918273"), []);
  assert.deepEqual(await closedPhotos(scene), ["profile"]);

  const { owner } = await scene.reader.ok.get(`/ads/${scene.ad.id}`);
  assert.deepEqual([owner.isHidden, owner.photoUrl], [true, null]);
  await scene.farmer.ok.get(scene.photos.profile.url);
});

test("nothing hidden reaches a socket", async (t) => {
  const scene = await startScene(t);
  const { world, farmer, expert, reader, question, topic } = scene;
  const socket = await connectSocket(t, reader);
  for (const { id } of [topic, question]) await socket.emitWithAck("topic:watch", id);
  await socket.emitWithAck("forum:watch", topic.forumId);

  await hideAs(scene.moderator, "topic", topic);
  await byReports("profile", "farmer")(scene);
  await farmer.put(`/topics/${topic.id}`, { title: "Saklikonu yine" });
  await farmer.post("/replies", { topicId: topic.id, body: "Sakliyanit" });
  // A profile that only reports hide may still post, but not under its name.
  await farmer.ok.post("/replies", { topicId: question.id, body: "Herkese açık" });
  await farmer.ok.post("/topics", sampleTopic({ categoryId: 201 }));
  await farmer.ok.post("/ads", sampleAd());
  await expert.ok.post("/replies", { topicId: question.id, body: "Son yanıt" });
  await world.runJob("deliver-announcements");
  // Events keep their order, so this acknowledgement comes after all of them.
  await socket.emitWithAck("topic:unwatch", topic.id);

  const heard = JSON.stringify(socket.received);
  assert.ok(heard.includes("Son yanıt"));
  assert.deepEqual(heard.match(/Sakli(ciftlik|konu|yanit)/g), null);
});
