import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import writeWorkbook from "write-excel-file/node";

import { planFile } from "#server/spreadsheets/worker.js";
import { KARATAY, KUMLUCA, place, samplePhoto } from "#server/testing/samples.js";
import { DESCRIPTION, toXlsx } from "#server/testing/spreadsheets.js";

const HEADER = ["Başlık", "Fiyat", "Birim", "Miktar", "Açıklama", "İl", "İlçe"];
const TOMATO = ["Salkım domates", 18.5, "kg", 1200, 'Günlük hasat; "sırık", seradan.', "Antalya", "Kumluca"];
const WHEAT = [
  "Ekmeklik buğday",
  13500,
  "ton",
  40.125,
  "Kuru tarım ürünü.\nDepodan teslim.",
  "Konya",
  "Karatay",
];
const TABLE = [HEADER, TOMATO, WHEAT];

const plan = (content) => planFile({ bytes: Buffer.from(content), seller: KARATAY, ads: [] });

async function adsIn(content) {
  const { rows, refusal } = await plan(content);
  return refusal?.message ?? rows.map(({ ad, action, fields }) => (action === "create" ? ad : fields));
}

function toCsv(rows, delimiter = ";", lineEnd = "\r\n") {
  const write = (cell) => (typeof cell === "number" ? cell.toLocaleString("tr") : String(cell ?? ""));
  const quote = (text) => (/[\n",;\t]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);
  return rows.map((row) => row.map(write).map(quote).join(delimiter) + lineEnd).join("");
}

const WINDOWS_1254 = new TextDecoder("windows-1254").decode(
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
);
const inWindows1254 = (text) => Uint8Array.from(text, (letter) => WINDOWS_1254.indexOf(letter));

async function withSheetXml(rows, change) {
  const parts = unzipSync(await toXlsx(rows));
  const name = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [name]: strToU8(change(strFromU8(parts[name]))) }, { level: 1 });
}

test("a table reads the same however it is laid out and saved", async () => {
  const clean = await adsIn(await toXlsx(TABLE));
  assert.deepEqual(
    clean.map(({ price, quantity, districtId }) => [price, quantity, districtId]),
    [
      [18.5, 1200, KUMLUCA.districtId],
      [13500, 40.125, KARATAY.districtId],
    ],
  );

  const layouts = [
    (rows) => [["Kooperatif fiyat listesi"], [], ...rows],
    (rows) => [rows[0], [], rows[1], rows[0], rows[2], ["TOPLAM", 13518.5], [null, null]],
    (rows) => rows.map((row, index) => [index || "Sıra no", ...row.toReversed()]),
    ([, ...rows]) => [
      ["ÜRÜN ADI", "Birim Fiyatı (TL)", "birimi", "Stok ", "ACIKLAMA:", "Şehir", "ilce"],
      ...rows,
    ],
  ];
  const formats = [
    toXlsx,
    (rows) =>
      writeWorkbook([
        { sheet: "Notlar", data: [["Fiyat"]] },
        { sheet: "Liste", data: rows },
      ]).toBuffer(),
    (rows) => inWindows1254(toCsv(rows)),
    (rows) => `\ufeffsep=;\n${toCsv(rows)}`,
    (rows) => Buffer.from(`\ufeff${toCsv(rows, "\t")}`, "utf16le"),
    (rows) => toCsv(rows, ",", "\n").normalize("NFD"),
  ];
  for (const layout of layouts)
    for (const format of formats)
      assert.deepEqual(await adsIn(await format(layout(TABLE))), clean, `${layout} ${format}`);
});

test("cells are read as people fill them in, or refused with the cause", async () => {
  const cases = [
    [{}, { unit: "kg", categoryId: 3, productId: "domates", ...KARATAY }],
    [{ Fiyat: "₺1.250,50", Miktar: "-" }, { price: 1250.5 }],
    [{ Fiyat: 18.5 * 1.07 }, { price: 19.8 }],
    [
      { Fiyat: "18.5", Miktar: "1,200" },
      { price: 18.5, quantity: 1200 },
    ],
    [
      { Fiyat: "450 TL/kasa", Miktar: "20 kasa" },
      { price: 450, unit: "crate", quantity: 20 },
    ],
    [
      { Fiyat: undefined, "Ton fiyatı": 9000, "Miktar (ton)": 3 },
      { price: 9000, unit: "ton", quantity: 3 },
    ],
    [
      { Birim: "KİLO.", Kategori: "meyveler" },
      { unit: "kg", categoryId: 4 },
    ],
    [{ Birim: "25 kg çuval" }, { unit: "sack", pack: { amount: 25, unit: "kg" } }],
    [{ Birim: "12,5 Kg'lık KASA" }, { unit: "crate", pack: { amount: 12.5, unit: "kg" } }],
    [{ Birim: "Teneke (17lt)" }, { unit: "tin", pack: { amount: 17, unit: "litre" } }],
    [{ Birim: "30’lu koli" }, { unit: "box", pack: { amount: 30, unit: "piece" } }],
    [{ Birim: "5 lt" }, { unit: /“25 kg çuval” gibi yazın/ }],
    [{ Kategori: "Zeytinyağı" }, { categoryId: 6 }],
    [{ Başlık: "Sızma zeytinyağı, 17 lt teneke" }, { unit: "tin", pack: { amount: 17, unit: "litre" } }],
    [{ Başlık: "Kiralık sulu tarla" }, { unit: "decare", terms: ["forRent"] }],
    [{ Başlık: "Gebe düve" }, { unit: "head", categoryId: 11 }],
    [
      { Başlık: "Şundan bundan", Birim: "adet" },
      { categoryId: 16, productId: null },
    ],
    [{ İlçe: "KUMLUCA" }, KUMLUCA],
    [{ İl: 7, İlçe: "Kumluca" }, KUMLUCA],
    [{ İl: "Afyon", İlçe: "Merkez" }, place(3, "Merkez")],
    [{ İlçe: "Ereğli" }, place(42, "Ereğli")],
    [{ Başlık: "Şundan bundan" }, { unit: /Birim sütununa/ }],
    [{ Birim: "avuç" }, { unit: /“avuç” birimini tanımadık/ }],
    [{ "Miktar (ton)": 3 }, { quantity: /“ton” yazdınız/ }],
    [{ Miktar: "1,200" }, { quantity: /iki türlü okunabilir/ }],
    [{ Fiyat: "18.5", Miktar: "40.125" }, { quantity: /iki türlü okunabilir/ }],
    [{ Fiyat: { value: new Date(2027, 4, 12), format: "d.mmm" } }, { price: /tarihe dönüşmüş/ }],
    [{ Fiyat: -5 }, { price: /Eksi/ }],
    [{ Kategori: "Oyuncak" }, { categoryId: /kategori yok/ }],
    [{ İl: "Antalya" }, { districtId: /İlçeyi de yazın/ }],
    [{ İl: "Antalya", İlçe: "Karatay" }, { districtId: /Antalya ilinde/ }],
    [{ İlçe: "Gölbaşı" }, { districtId: /birden çok ilde/ }],
  ];
  for (const [cells, expected] of cases) {
    const row = Object.entries({
      Başlık: "Salkım domates",
      Fiyat: 18,
      Açıklama: DESCRIPTION,
      ...cells,
    }).filter(([, cell]) => cell !== undefined);
    const [read] = await adsIn(await toXlsx([row.map(([name]) => name), row.map(([, cell]) => cell)]));
    for (const [name, value] of Object.entries(expected))
      assert[value instanceof RegExp ? "match" : "deepEqual"](
        read[name],
        value,
        JSON.stringify({ cells, read }),
      );
  }
});

test("a row has the number that its spreadsheet shows", async () => {
  const rows = [["Liste"], [], HEADER, WHEAT, [], [null, null], TOMATO];
  for (const content of [toCsv(rows), await toXlsx(rows)])
    assert.deepEqual(
      (await plan(content)).rows.map(({ line }) => line),
      [4, 7],
    );
});

test("amounts in a CSV are read by the marks that its program wrote", async () => {
  const cases = [
    [";", "19,80 ?", "12.500", [19.8, 12500]],
    [";", "?1.250", "1,125", [1250, 1.125]],
    [",", "18.5", "40.125", [18.5, 40.125]],
    [",", "13.500", "1.200", [13500, 1200]],
    [",", "13500", "40.125", [undefined, "“40.125” iki"]],
  ];
  for (const [delimiter, price, quantity, expected] of cases) {
    const [read] = await adsIn(toCsv([HEADER, WHEAT.with(1, price).with(3, quantity)], delimiter));
    assert.deepEqual([read.price, read.quantity.slice?.(0, 12) ?? read.quantity], expected);
  }
});

test("a cell that is merged down several rows holds for each", async () => {
  const rows = [
    ["Başlık", "Fiyat", "Açıklama", "İlçe"],
    ["Salkım domates", 18, DESCRIPTION, { value: "Kumluca", rowSpan: 2 }],
    ["Sivri biber", 30, DESCRIPTION, null],
    ["Kuru soğan", 9, DESCRIPTION, null],
  ];
  assert.deepEqual(
    (await adsIn(await toXlsx(rows))).map(({ provinceId }) => provinceId),
    [7, 7, 42],
  );
});

test("a failed formula, a shifted row and an unknown column are not passed over", async () => {
  const failed = await withSheetXml(TABLE, (xml) =>
    xml.replace(/<c r="D2".*?<\/c>/, '<c r="D2" t="e"><f>1/0</f><v>#DIV/0!</v></c>'),
  );
  assert.match((await adsIn(failed))[0].quantity, /formül hatası/);
  assert.match(
    (await adsIn(`Başlık,Açıklama,Fiyat\nSalkım domates,${DESCRIPTION},18,50`))[0].row,
    /fazla hücre/,
  );
  assert.deepEqual((await plan("Ürün;Başlık;Fiyat (USD);Stok\nDomates;Salkım domates;3;5")).ignoredColumns, [
    "Ürün",
    "Fiyat (USD)",
  ]);
});

test("a file that is ambiguous, unsupported or far larger than it looks is refused with the cause", async () => {
  const twoTables = ["Sebze", "Tahıl"].map((sheet) => ({ sheet, data: TABLE }));
  const cases = [
    ["", /dosya boş/],
    ["Salkım domates;18,50", /Sütun adlarını bulamadık/],
    [toCsv([HEADER]), /hiç satır yok/],
    ["Fiyat;Miktar\n1;2", /Başlık sütunu yok/],
    ["Başlık;Satış fiyatı;Yeni fiyat\nElma;1;2", /“Satış fiyatı” ve “Yeni fiyat”/],
    ['Başlık;Fiyat\nElma;1\n\n"Armut;2', /^4\. satırda açılan tırnak/],
    [await writeWorkbook(twoTables).toBuffer(), /“Sebze” ve “Tahıl”/],
    [await samplePhoto(), /okuyamadık/],
    [(await toXlsx(TABLE)).subarray(0, 900), /okuyamadık/],
    [`Başlık;Fiyat\n${"Elma;1\n".repeat(5000)}`, /en çok 1\.000 satır/],
    [await withSheetXml(TABLE, (xml) => xml + " ".repeat(21 * 1024 ** 2)), /içeriği çok büyük/],
    [
      await withSheetXml(TABLE, (xml) =>
        xml.replace("</sheetData>", '<row r="900000"><c r="XFD900000"><v>1</v></c></row>$&'),
      ),
      /içeriği çok büyük/,
    ],
  ];
  for (const [content, message] of cases) assert.match(await adsIn(content), message);
});

test("any cells give an ad or a message", async () => {
  const cell = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
    fc.boolean(),
    fc.constantFrom(null, ...TOMATO),
  );
  const header = [...HEADER, "Kategori", "İlan no", "Sürüm"];
  const property = fc.asyncProperty(
    fc.array(fc.array(cell, { maxLength: 10 }), { maxLength: 8 }),
    async (rows) => {
      for (const content of [await toXlsx([header, TOMATO, ...rows]), toCsv([header, TOMATO, ...rows])]) {
        const planned = await plan(content);
        assert.ok(
          planned.refusal?.message ??
            planned.rows.every(({ action, fields }) => action === "create" || Object.keys(fields).length > 0),
        );
      }
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 20 });
});
