import assert from "node:assert/strict";
import { after, test } from "node:test";

import { strFromU8, unzipSync } from "fflate";

import { KARATAY, KUMLUCA, sampleAd } from "#server/testing/samples.js";
import { DESCRIPTION, fileBody, fromXlsx, productTable, toXlsx } from "#server/testing/spreadsheets.js";
import { openWorld } from "#server/testing/world.js";

const world = await openWorld();
after(() => world.close());

const [ID, TITLE, PRICE, UNIT, QUANTITY] = [0, 1, 2, 3, 4];

const send = async (user, rows, query = "") =>
  user.post(`/me/ads/import?${query}`, fileBody(await toXlsx(rows)));
const apply = (user, rows, query = "") => send(user, rows, `apply=true&${query}`);
const download = async (user) => fromXlsx(await user.ok.get("/me/ads/export"));
const publish = (user, changes) => user.ok.post("/ads", sampleAd(changes));
const actionsOf = ({ body }) => body.rows.map(({ action }) => action);
const valuesOf = async (user, name) => (await user.all("/me/ads")).map((ad) => ad[name]);

test("45 products are previewed, then published once in the file's order, with one notification", async () => {
  const [farmer, follower] = [await world.farmer(), await world.member()];
  await follower.ok.post("/follows", { followeeId: farmer.id });
  const table = productTable(45);

  const { body } = await send(farmer, table);
  assert.deepEqual(body.rows[0], {
    line: 2,
    action: "create",
    ad: {
      title: "Yerli domates, 1. parti",
      price: 10.5,
      quantity: 1000,
      description: DESCRIPTION,
      unit: "kg",
      categoryId: 3,
      productId: "domates",
      pack: null,
      terms: [],
      ...KARATAY,
    },
    fields: {},
    doubt: null,
  });
  assert.deepEqual(await farmer.all("/me/ads"), []);

  const taps = await Promise.all([1, 2, 3].map(() => apply(farmer, table, `preview=${body.preview}`)));
  assert.deepEqual(taps.map((tap) => [tap.status, ...new Set(actionsOf(tap))]).sort(), [
    [200, "create"],
    [200, "unchanged"],
    [200, "unchanged"],
  ]);
  assert.deepEqual(
    await valuesOf(farmer, "title"),
    table.slice(1).map(([title]) => title),
  );
  for (const tap of taps)
    assert.deepEqual(
      tap.body.rows.map(({ ad }) => ad.id),
      await valuesOf(farmer, "id"),
    );

  await world.runJob("deliver-announcements");
  const notifications = await follower.all("/notifications");
  assert.deepEqual(
    notifications.map(({ title, targetId }) => [title, targetId]),
    [["Örnek Çiftlik 45 yeni ilan yayınladı", farmer.id]],
  );
});

test("a repeated request undoes nothing that happened after the first", async () => {
  const farmer = await world.farmer();
  const table = productTable(2);
  const query = `preview=${(await send(farmer, table)).body.preview}`;
  const [first, second] = (await apply(farmer, table, query)).body.rows;
  await farmer.ok.put(`/ads/${first.ad.id}`, { price: 99 });
  await farmer.ok.post(`/ads/${second.ad.id}/sold`);

  assert.equal((await apply(farmer, table, query)).status, 409);
  assert.deepEqual(await valuesOf(farmer, "price"), [99, 11.5]);
});

test("one refused row stops all, also for want of a place", async () => {
  const farmer = await world.farmer();
  await publish(farmer);
  const table = productTable(52);
  table[3][1] = "on lira";
  table[4][0] = table[1][0].toUpperCase();

  const { status, body } = await apply(farmer, table);
  assert.equal(status, 422);
  assert.match(body.message, /^Hiçbir satır kaydedilmedi\. 4\. satır: Yalnızca rakam/);
  const errors = body.rows.filter(({ action }) => action === "error");
  assert.deepEqual(
    errors.map(({ line, fields }) => [line, ...Object.keys(fields)]),
    [
      [4, "price"],
      [5, "title"],
      [53, "row"],
    ],
  );
  assert.equal((await farmer.all("/me/ads")).length, 1);
});

test("an export comes back unchanged, and no text in it is a formula", async () => {
  const farmer = await world.farmer();
  const texts = [
    '=HYPERLINK("x";"y")',
    "+90 kilo @SUM(1)",
    "-2+3 <b>&amp; 👩‍🌾",
    "Kod _x0041_ ve _x005F_",
    "12.500",
    "Toplam",
  ];
  for (const title of texts)
    await publish(farmer, {
      title,
      description: `${title}\n\t"İkinci" satır;  iki boşluk.`,
      quantity: 1200.125,
      price: 0.07,
    });

  const file = await farmer.ok.get("/me/ads/export");
  assert.doesNotMatch(strFromU8(unzipSync(file)["xl/worksheets/sheet1.xml"]), /<f[ >]/);
  const [header, ...rows] = await fromXlsx(file);
  assert.equal(header.join(), "İlan no,Başlık,Fiyat,Birim,Miktar,Kategori,Açıklama,İl,İlçe,Sürüm");
  assert.deepEqual(
    rows.map((row) => row[TITLE]),
    texts.toReversed(),
  );
  assert.deepEqual(
    actionsOf(await farmer.post("/me/ads/import", fileBody(file))),
    texts.map(() => "unchanged"),
  );
});

test("an edited export changes its cells, and nothing that has no row or column", async () => {
  const farmer = await world.farmer();
  const photos = [(await farmer.ok.upload()).url];
  await publish(farmer, { title: "Yemlik arpa" });
  const { id } = await publish(farmer, {
    title: "Bu yılın mahsulü",
    productId: "bugday",
    photos,
    terms: ["negotiable"],
    minOrder: 2,
    readyOn: "2030-06-15",
    quantity: 40,
    ...KUMLUCA,
  });
  const before = await farmer.all("/me/ads");

  const [header, row] = await download(farmer);
  const copy = row.with(ID, null).with(TITLE, "Makarnalık buğday");
  const response = await apply(farmer, [header, row.with(PRICE, 14000).with(QUANTITY, null), copy]);
  assert.deepEqual(actionsOf(response), ["update", "create"]);
  assert.deepEqual(response.body.rows[0].saved, { price: 13500, quantity: 40 });
  await apply(farmer, [
    ["İlan no", "Miktar", "Fiyat"],
    [id, 35, null],
  ]);

  const [, edited, other] = await farmer.all("/me/ads");
  const { updatedAt, expiresAt, priceChangedAt } = edited;
  assert.deepEqual(
    [edited, other],
    [{ ...before[0], price: 14000, quantity: 35, updatedAt, expiresAt, priceChangedAt }, before[1]],
  );
});

test("a pack goes out and comes back in the Birim cell, and ends with its unit", async () => {
  const farmer = await world.farmer();
  const pack = { amount: 1000, unit: "kg" };
  const { id } = await publish(farmer, { unit: "sack", pack });
  const [header, row] = await download(farmer);
  assert.equal(row[UNIT], "1.000 kg çuval");

  const packAfter = async (table) => (await send(farmer, table)).body.rows[0].ad.pack;
  const byId = (unit) => [
    ["İlan no", "Birim"],
    [id, unit],
  ];
  assert.deepEqual(actionsOf(await send(farmer, [header, row])), ["unchanged"]);
  assert.deepEqual(await packAfter(byId("çuval")), pack);
  assert.equal(await packAfter(byId("kasa")), null);
  assert.equal(await packAfter([header, row.with(UNIT, "çuval")]), null);
  await apply(farmer, byId("17 lt teneke"));
  assert.deepEqual(await valuesOf(farmer, "pack"), [{ amount: 17, unit: "litre" }]);
});

test("a minimum order follows a smaller quantity, and no amount passes into another unit", async () => {
  const farmer = await world.farmer();
  const { id } = await publish(farmer, { unit: "kg", price: 14, quantity: 5000, minOrder: 500 });
  async function amountsAfter(cells) {
    const { body } = await apply(farmer, [
      ["İlan no", ...Object.keys(cells)],
      [id, ...Object.values(cells)],
    ]);
    const [{ quantity, minOrder }] = await farmer.all("/me/ads");
    return [body.rows[0].saved, { quantity, minOrder }];
  }

  const few = { quantity: 300, minOrder: 300 };
  assert.deepEqual(await amountsAfter({ Miktar: 300 }), [{ quantity: 5000, minOrder: 500 }, few]);

  const old = await download(farmer);
  await farmer.ok.put(`/ads/${id}`, { quantity: 900, minOrder: 800 });
  assert.deepEqual((await send(farmer, old)).body.rows[0].conflicts, ["quantity", "minOrder"]);
  const inTons = [old[0], old[1].with(UNIT, "ton").with(PRICE, 14000).with(QUANTITY, 0.3)];
  assert.deepEqual((await send(farmer, inTons)).body.rows[0].conflicts, [
    "price",
    "unit",
    "quantity",
    "minOrder",
  ]);

  assert.deepEqual(await amountsAfter({ Birim: "ton", Fiyat: 14000 }), [
    { price: 14, unit: "kg", quantity: 900, minOrder: 800 },
    { quantity: null, minOrder: null },
  ]);
});

test("an old export asks before it undoes a later change, and revives no ad", async () => {
  const farmer = await world.farmer();
  const ads = [];
  for (const title of ["Silinen yulaf", "Satılan çavdar", "Yemlik arpa", "Sert buğday"])
    ads.unshift(await publish(farmer, { title }));
  const table = await download(farmer);
  table[1][QUANTITY] = 5;
  table[2][PRICE] = 14000;
  await farmer.ok.put(`/ads/${ads[0].id}`, { price: 15000 });
  await farmer.ok.put(`/ads/${ads[1].id}`, { unit: "sack" });
  await farmer.ok.post(`/ads/${ads[2].id}/sold`);
  await farmer.ok.delete(`/ads/${ads[3].id}`);

  const undecided = await apply(farmer, table);
  assert.deepEqual(
    [undecided.status, ...actionsOf(undecided)],
    [422, "error", "error", "unchanged", "unchanged"],
  );
  const withoutIds = table.slice(0, 2).map((row) => row.slice(1));
  assert.deepEqual((await send(farmer, withoutIds)).body.rows[0].conflicts, ["price"]);
  const [wheat, barley, rye] = undecided.body.rows;
  assert.deepEqual([wheat.conflicts, wheat.ad.price, wheat.saved.price], [["price"], 13500, 15000]);
  assert.deepEqual([barley.conflicts, rye.isOffSale], [["price", "unit"], true]);

  assert.equal(
    (await apply(farmer, table, `keep=2&overwrite=3&preview=${undecided.body.preview}`)).status,
    200,
  );
  assert.deepEqual(
    (await farmer.all("/me/ads")).map(({ price, unit, quantity, status }) => [price, unit, quantity, status]),
    [
      [15000, "ton", 5, "active"],
      [14000, "ton", null, "active"],
      [13500, "ton", null, "sold"],
    ],
  );

  table[3][PRICE] = 1;
  assert.match((await send(farmer, table)).body.rows[2].fields.id, /yayında bir ilanınız yok/);
  assert.deepEqual(new Set(actionsOf(await send(await world.farmer(), table))), new Set(["error"]));
});

test("a title matches the one active ad that has it in the district", async () => {
  const farmer = await world.farmer();
  for (const title of ["Yemlik arpa", "Yemlik arpa", "Sert buğday"]) await publish(farmer, { title });
  await farmer.ok.post(`/ads/${(await publish(farmer, { title: "Beyaz yulaf" })).id}/sold`);

  const row = (title, district) => [title, 9000, district, DESCRIPTION];
  const table = [
    ["Başlık", "Fiyat", "İlçe", "Açıklama"],
    row("SERT  BUĞDAY"),
    row("Sert buğday", "Kumluca"),
    row("Yemlik arpa"),
    row("Beyaz yulaf"),
  ];
  const response = await send(farmer, table);
  assert.deepEqual(actionsOf(response), ["update", "create", "error", "create"]);
  assert.deepEqual(response.body.rows[0].saved, { price: 13500, description: sampleAd().description });
});

test("a price or a unit that looks like a slip is pointed out", async () => {
  const farmer = await world.farmer();
  await publish(farmer, { title: "Yemlik arpa" });
  const table = [
    ["Başlık", "Fiyat", "Birim", "Açıklama"],
    ["Yemlik arpa", 13.5],
    ["Gebe düve", 135000, "litre", DESCRIPTION],
  ];
  assert.deepEqual(
    (await send(farmer, table)).body.rows.map(({ doubt }) => doubt),
    ["earlierPrice", "unit"],
  );
});

test("what is too large or missing is refused", async () => {
  const farmer = await world.farmer();
  const refusalOf = async (body) => {
    const response = await farmer.post("/me/ads/import", body);
    return `${response.status} ${response.body.message}`;
  };
  for (const content of [Buffer.alloc(3 * 1024 ** 2, "a"), "a".repeat(3 * 1024 ** 2)])
    assert.match(await refusalOf(fileBody(content)), /^413 Dosya en çok 2 MB/);
  assert.match(await refusalOf(fileBody(await toXlsx(productTable(1001)))), /^413 .*1\.000 satır/);
  for (const body of [{}, new FormData()]) assert.match(await refusalOf(body), /^422 Dosya alınamadı/);
});
