import assert from "node:assert/strict";
import { test } from "node:test";

import { PROVINCES } from "../places.js";
import { provincesMatching } from "../serviceArea.js";

const names = (typed) => provincesMatching(typed).map(({ name }) => name);

test("every province is found by its name in any case, and by its plate code", () => {
  for (const { id, name } of PROVINCES) {
    const spellings = [name, ` ${name.toLocaleUpperCase("tr")} `, name.toLowerCase(), name.normalize("NFD")];
    for (const typed of [...spellings, String(id).padStart(2, "0")]) assert.equal(names(typed)[0], name);
  }
});

test("provinces are found by their everyday names, beginnings first", () => {
  assert.deepEqual(names("urfa"), ["Şanlıurfa"]);
  assert.deepEqual(names("igdir"), ["Iğdır"]);
  assert.deepEqual(names("kara"), ["Karabük", "Karaman", "Afyonkarahisar", "Ankara"]);
  assert.deepEqual(names("82"), []);
  assert.equal(names(" ").length, 81);
});
