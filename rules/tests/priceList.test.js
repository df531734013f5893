import assert from "node:assert/strict";
import { test } from "node:test";

import { readPastedColumn, unfoldColumn } from "../priceList.js";

test("a pasted column fits its list row for row, or is refused", () => {
  const read = (text, options) => readPastedColumn(text, { rows: 3, ...options });
  assert.deepEqual(read("Fiyat (TL)\r\n18,50\r\n\r\n₺1.250\r\n").value, ["18,50", "", "₺1.250"]);
  assert.deepEqual(read("\n5\n\n").value, ["", "5", ""]);
  assert.deepEqual(read("1\n2\n3\n\n\n").value, ["1", "2", "3"]);
  assert.deepEqual(read("1\n2", { mayBeShorter: true }).value, ["1", "2"]);

  assert.match(read("1\n2").problem, /^2 satır yapıştırdınız/);
  assert.match(read("1\n2\n3\n4", { mayBeShorter: true }).problem, /^4 satır yapıştırdınız/);
  assert.match(read("Arpa\t1\nYulaf\t2\nNohut\t3").problem, /Birden çok sütun/);
  assert.match(read("Fiyat\n").problem, /sayıları yapıştırın/);
});

test("numbers that arrive in one cell at once are a column, and typed ones are not", () => {
  assert.equal(unfoldColumn("18,50  ₺1.250 ", "20"), "18,50\n\n₺1.250");
  // prettier-ignore
  for (const [text, before] of [["12 5", "12 "], ["12 50", "12 500"], ["1 25", "125"], ["18 ₺", ""], ["5 bin", null]])
    assert.equal(unfoldColumn(text, before), null, text);
});
