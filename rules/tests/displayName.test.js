import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { displayNameProblem } from "../displayName.js";
import { initialsOf } from "../initials.js";
import { DISTRICTS, PROVINCES } from "../places.js";
import { check } from "../schemas/check.js";
import { profileChangesSchema } from "../schemas/profile.js";

const SEEDED = { seed: 42, numRuns: 2000 };

// prettier-ignore
const POSES = [
  "Tarım Ağı", "TARIM AĞI Destek", "TarımAğıEkibi", "ResmiTarimAgi", "Tarım Ağı'ndan", "Tarım Ağıresmi",
  "T.a.r.ı.m A-ğ-ı", "T4r1m 4ğ1", "Tarlm Ağl", "Tarırn Ağı", "Таrım Аğı", "ᴛᴀʀɪᴍ ᴀɢɪ", "𝐓𝐚𝐫𝐢𝐦 𝐀𝐠𝐢",
  "🅣🅐🅡🅘🅜 🅐🅖🅘", "Ta\u3164rım Ağı", "Moderatör", "M0derat0r Ali", "МОДЕРАТОР", "ᎷᎾᎠᎬᎡᎪᎢᎾᎡ", "Admin", "Yönetici",
  "Ali (Doğrulanmış)", "Onaylı Uzman Ayşe", "Silinmiş kullanıcı", "Ali ✓", "Ali ✔️", "Ali ꪜ", "Ali v\u20dd",
  "Ali \uf21e", "\u3164\u3164", "1234",
];

// prettier-ignore
const HONEST = [
  "Tarım Ağaçlandırma", "Öz Tarım Ağıl ve Besi", "Tarım Ağılı", "Tarım Ağır Vasıta", "Yıldız Tarım A. Gıda",
  "Öz Tarım AG İnşaat", "Modern Tarım", "Kooperatif Yöneticisi", "Destek Tarım", "Badminton Çim", "Tarım Ağa",
  "4 Mevsim Sera 🌾🇹🇷", "Doğru Tarım", "Onay Çiftliği", "Şêrîn Xan", "Əli Məmmədov", "Александр Петров",
  "مزرعة عبدالرحمن", "Հովհաննես", "Γεώργιος",
];

test("names that pose as staff or as the badge are refused", () => {
  assert.deepEqual(
    POSES.filter((name) => !displayNameProblem(name)),
    [],
  );
});

test("honest names pass, with any place of the country in them", () => {
  const local = [...PROVINCES, ...DISTRICTS].flatMap(({ name }) => [`${name} Tarım`, `Öz Tarım ${name}`]);
  assert.deepEqual([...HONEST, ...local].filter(displayNameProblem), []);
});

test("no mix of case, look-alikes and spacing disguises a reserved name", () => {
  const disguises = { a: "aAаΑ4@ᴀâ", d: "dDԁᴅ", e: "eEеΕ3", g: "gğĞɡ9ց", i: "ıiİI1lіΙ!", m: "mMМΜᴍ" };
  Object.assign(disguises, { o: "oöO0оΟօ", r: "rRгʀᎡ", t: "tTТΤ7ｔ" });
  const gap = fc.constantFrom("", "", " ", ".", "_", " - ", "\u200d", "\u0301");
  const disguised = (word) =>
    fc.tuple(...[...word].flatMap((letter) => [fc.constantFrom(...disguises[letter]), gap]));

  fc.assert(
    fc.property(
      fc.constantFrom("", "Resmi ", "Ali "),
      fc.oneof(disguised("tarimagi"), disguised("moderator")),
      fc.constantFrom("", " Destek", " 42"),
      (before, letters, after) => displayNameProblem(before + letters.join("") + after) !== null,
    ),
    SEEDED,
  );
});

test("a profession cannot fake the badge either", () => {
  const problemOf = (profession) => check(profileChangesSchema, { profession }).fields?.profession;
  assert.match(problemOf("✅ Ziraat Mühendisi"), /Onay işareti/);
  assert.match(problemOf("Doğrulanmış veteriner"), /rozet/);
  assert.equal(problemOf("Ziraat Yüksek Mühendisi"), undefined);
  assert.equal(problemOf(""), undefined);
});

test("initials skip titles, but not the words of a business's name", () => {
  for (const [name, initials] of Object.entries({
    "Vet. Hek. Ayşe Demir": "AD",
    "ZİR.YÜK.MÜH. ismail kaya": "İK",
    "Veteriner Hekim Ali Öz": "AÖ",
    "Dr. Şule": "Ş",
    "Veteriner Kliniği": "VK",
    "Çumra Veteriner": "ÇV",
    "Vet. Hek.": "VH",
    1453: "",
  }))
    assert.equal(initialsOf(name), initials, name);
});
