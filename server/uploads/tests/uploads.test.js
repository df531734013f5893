import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { DAY } from "@tarim-agi/rules/time";
import sharp from "sharp";

import { StorageError } from "#server/platform/outages.js";
import { insertRows } from "#server/testing/bulkProfiles.js";
import { applyForBadge } from "#server/testing/experts.js";
import { sampleTopic } from "#server/testing/forums.js";
import { publishWithPhoto } from "#server/testing/hosted.js";
import { signInAgain } from "#server/testing/moderation.js";
import { samplePdf } from "#server/testing/pdfs.js";
import { sampleAd, samplePhoto } from "#server/testing/samples.js";
import { unzip } from "#server/testing/unzip.js";
import { startWorld } from "#server/testing/world.js";
import { renderPdf } from "#server/uploads/pdf.js";
import { cancelOwnRequest } from "#server/verification/actions.js";

const blank = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });

test("a sideways camera photo is stored upright, small and without metadata", async (t) => {
  const world = await startWorld(t);
  const photo = await blank(4000, 3000, "red")
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "37/1 52/1 0/1" } })
    .jpeg()
    .toBuffer();
  const { url, thumbUrl } = await (await world.farmer()).ok.upload(photo);

  const stored = await world.visitor.get(url);
  const { format, width, height, exif, orientation } = await sharp(stored.body).metadata();
  assert.deepEqual([format, width, height, exif, orientation], ["jpeg", 1200, 1600, undefined, undefined]);
  assert.equal((await sharp(await world.visitor.ok.get(thumbUrl)).metadata()).height, PHOTO_LIMITS.thumbSide);
});

test("transparent PNG and WebP become JPEG on white", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  for (const format of ["png", "webp"]) {
    const { url } = await farmer.ok.upload(await blank(40, 40, "#00000000").toFormat(format).toBuffer());
    const stored = sharp(await farmer.ok.get(url));
    assert.equal((await stored.metadata()).format, "jpeg");
    assert.deepEqual([...(await stored.raw().toBuffer()).subarray(0, 3)], [255, 255, 255]);
  }
});

test("a JPEG that lacks only its end marker opens, and one that lacks pixels does not", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const noise = { width: 300, height: 300, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 30 } };
  for (const progressive of [false, true]) {
    const whole = await sharp({ create: noise }).jpeg({ progressive }).toBuffer();
    const stored = async (bytes) => farmer.ok.get((await farmer.ok.upload(bytes)).url);
    assert.deepEqual(await stored(whole.subarray(0, -2)), await stored(whole));
    assert.equal((await farmer.upload(whole.subarray(0, -2000))).status, 422);
  }
});

test("what is no photo, or too large, is refused with its cause", async (t) => {
  const farmer = await (await startWorld(t)).farmer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [
    Buffer.from("düz metin"),
    Buffer.from(svg),
    Buffer.alloc(0),
    (await samplePhoto()).subarray(0, 200),
  ]) {
    assert.match((await farmer.upload(bytes)).body.fields.file, /açılamadı/);
  }
  assert.match((await farmer.post("/uploads", {})).body.fields.file, /alınamadı/);

  const heavy = await farmer.upload(Buffer.alloc(PHOTO_LIMITS.bytes + 1));
  const wide = await farmer.upload(await blank(9000, 8000, "white").png().toBuffer());
  assert.deepEqual([heavy.status, wide.status], [413, 413]);
  assert.match(heavy.body.message + wide.body.message, /15 MB.*64 megapiksel/);
});

test("a post takes only its author's own photos, and never a document", async (t) => {
  const world = await startWorld(t);
  const [farmer, other] = [await world.farmer(), await world.farmer()];
  const document = (await farmer.ok.upload(undefined, "document")).url;
  const asPhoto = document.replace("documents", "uploads");

  for (const url of [(await other.ok.upload()).url, document, asPhoto, "https://baska.example/a.jpg"]) {
    assert.match(
      (await farmer.post("/ads", sampleAd({ photos: [url] }))).body.fields.photos,
      /bulunamadı/,
      url,
    );
    assert.equal((await farmer.put("/me", { photoUrl: url })).status, 422);
  }
  for (const url of [asPhoto, asPhoto.replace(".jpg", ".document.jpg")])
    assert.equal((await farmer.get(url)).status, 404);
});

test("a photo is swept away a week after its last use", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const [kept, dropped, unused] = [
    await farmer.ok.upload(),
    await farmer.ok.upload(),
    await farmer.ok.upload(),
  ];
  const ad = await farmer.ok.post("/ads", sampleAd({ photos: [kept.url, dropped.url] }));
  async function statusesAfter(days) {
    world.travel(days * DAY);
    await world.runJob("sweep-uploads");
    return Promise.all(
      [kept, dropped, unused].map(async ({ thumbUrl }) => (await farmer.get(thumbUrl)).status),
    );
  }

  assert.deepEqual(await statusesAfter(6), [200, 200, 200]);
  await farmer.ok.put(`/ads/${ad.id}`, { photos: [kept.url] });
  assert.deepEqual(await statusesAfter(2), [200, 200, 404]);
  assert.deepEqual(await statusesAfter(6), [200, 404, 404]);
});

test("a photo that has been shown opens for others only while a public post still shows it", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  const urls = [];
  while (urls.length < 4) urls.push((await farmer.ok.upload()).url);
  const [removed, shared, inTopic] = urls;
  const statuses = (user) => Promise.all(urls.map(async (url) => (await user.get(url)).status));
  const ad = await farmer.ok.post("/ads", sampleAd({ photos: [removed, shared] }));
  const topic = await farmer.ok.post("/topics", sampleTopic({ photos: [shared, inTopic] }));

  await farmer.ok.put(`/ads/${ad.id}`, { photos: [shared] });
  await farmer.ok.delete(`/topics/${topic.id}`);
  assert.deepEqual(await statuses(world.visitor), [404, 200, 404, 200]);

  world.travel(91 * DAY);
  assert.deepEqual(await statuses(world.visitor), [404, 404, 404, 200]);
  await farmer.ok.post(`/ads/${ad.id}/renew`);
  await farmer.ok.post(`/ads/${ad.id}/sold`);
  assert.deepEqual(await statuses(world.visitor), [404, 200, 404, 200]);

  await farmer.ok.delete(`/ads/${ad.id}`);
  await farmer.ok.post("/me/deletion-request");
  assert.deepEqual(await statuses(world.visitor), [404, 404, 404, 404]);
  assert.deepEqual(await statuses(await signInAgain(farmer)), [200, 200, 200, 200]);
});

/** Records of uploads without files, since rendering this many would take minutes. */
const insertUploads = ({ context }, owner, count, unusedSince) =>
  insertRows(
    context.db,
    "uploads",
    Array.from({ length: count }, () => ({
      id: randomUUID(),
      ownerId: owner.id,
      purpose: "photo",
      unusedSince,
    })),
  );

test("an account that uses its share of photos uploads again once it lets one go", async (t) => {
  const world = await startWorld(t);
  const farmer = await world.farmer();
  await insertUploads(world, farmer, PHOTO_LIMITS.usedPerAccount - 1, null);
  const ad = await publishWithPhoto(farmer);

  assert.equal((await farmer.upload()).body.code, "photo_limit");
  await (await world.farmer()).ok.upload();
  await farmer.ok.delete(`/ads/${ad.id}`);
  await farmer.ok.upload();
});

test("unused photos beyond an account's share go at once, the oldest first", async (t) => {
  const world = await startWorld(t);
  const [farmer, other] = [await world.farmer(), await world.farmer()];
  const [used] = (await publishWithPhoto(farmer)).photos;
  const [foreign, oldest, second] = [
    await other.ok.upload(),
    await farmer.ok.upload(),
    await farmer.ok.upload(),
  ];
  await insertUploads(world, farmer, PHOTO_LIMITS.unusedPerAccount - 2, world.context.now());
  const newest = await farmer.ok.upload();

  const urls = [used, foreign.url, oldest.url, oldest.thumbUrl, second.url, newest.url];
  const statuses = await Promise.all(urls.map(async (url) => (await world.visitor.get(url)).status));
  assert.deepEqual(statuses, [200, 200, 404, 404, 200, 200]);
});

test("a document whose erasure was cut short cannot be opened, and goes with the next job", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  const { id, documentUrl } = await applyForBadge(expert);
  const { files } = world.context;
  const fail = () => Promise.reject(new StorageError(files.place, new Error("cut short")));
  const stored = () => readdirSync(files.place, { recursive: true }).filter((name) => name.endsWith(".jpg"));

  await cancelOwnRequest({ ...world.context, files: { ...files, remove: fail } }, expert, id);
  assert.deepEqual([stored().length, (await expert.get(documentUrl)).status], [1, 404]);
  await world.runJob("remove-files");
  assert.deepEqual([stored(), (await expert.get(documentUrl)).status], [[], 404]);
});

test("a PDF becomes upright pictures of its pages, with its Turkish letters, and is not kept", async (t) => {
  const world = await startWorld(t);
  const expert = await world.expert();
  // The client names every file photo.jpg, and a download may begin with stray lines.
  const pdf = Buffer.concat([
    Buffer.from("\r\n"),
    samplePdf({ pages: 2, rotate: 90, content: "BT /F 200 Tf 50 400 Td (\xf0\xfe\xdd) Tj ET" }),
  ]);
  const { url, pageUrls } = await expert.ok.upload(pdf, "document");

  assert.deepEqual([pageUrls.length, pageUrls[0]], [2, url]);
  const { body, headers } = await expert.get(pageUrls[1]);
  const { width, height } = await sharp(body).metadata();
  assert.deepEqual([width, height, headers.get("cache-control")], [2400, 1696, "no-store"]);
  assert.equal((await sharp(body).stats()).channels[0].min, 0, "ğ, ş and İ leave ink");
  assert.equal((await expert.get(pageUrls[1].replace("/2.jpg", "/3.jpg"))).status, 404);

  const stored = readdirSync(world.context.files.place, { recursive: true }).filter((name) =>
    name.includes("."),
  );
  assert.deepEqual(stored.map((name) => name.replace(/^[^.]+/, "")).sort(), [
    ".document-2.jpg",
    ".document.jpg",
  ]);
  const archive = await unzip(await expert.ok.get("/me/export.zip"));
  assert.deepEqual(archive[pageUrls[1].slice(1)], body);
  assert.equal((await expert.upload(pdf)).status, 422);
});

test("a locked, broken, long, heavy or endless PDF is refused with its cause, and the next one is read", async (t) => {
  const expert = await (await startWorld(t)).expert();
  const noise = "ab".repeat(32);
  const refused = [
    [
      samplePdf({
        trailer: `/ID[<${noise}><${noise}>]/Encrypt<</Filter/Standard/V 2/R 3/Length 128/P -4/O<${noise}>/U<${noise}>>>`,
      }),
      422,
      /şifreli/,
    ],
    [samplePdf().subarray(0, 60), 422, /bozuk/],
    [samplePdf({ pages: 0 }), 422, /bozuk/],
    [samplePdf({ pages: 6 }), 413, /6 sayfa/],
    [samplePdf({ content: "q ".repeat(20_000_000) }), 413, /ağır/],
  ];
  for (const [pdf, status, cause] of refused) {
    const answer = await expert.upload(pdf, "document");
    assert.match(answer.body.message ?? "", cause);
    assert.equal(answer.status, status);
  }

  const slow = samplePdf({ content: "0 0 595 842 re f ".repeat(200_000) });
  await assert.rejects(renderPdf(slow, AbortSignal.timeout(300)), /ağır/);
  await expert.ok.upload(samplePdf(), "document");
});
