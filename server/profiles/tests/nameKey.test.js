import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { nameKeyOf } from "#server/profiles/listing.js";

test("name keys sort as the Turkish collation does", () => {
  const letters = fc.constantFrom(..."abcçdgğhıijoöpsştuüvzCÇGĞIİOÖSŞUÜ1");
  const word = fc.string({ unit: letters, minLength: 1, maxLength: 3 });
  const name = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(" "));
  const { compare } = new Intl.Collator("tr", { sensitivity: "base" });
  const keyBytes = (text) => Buffer.from(nameKeyOf(text));

  fc.assert(
    fc.property(name, name, (a, b) => assert.equal(Buffer.compare(keyBytes(a), keyBytes(b)), compare(a, b))),
    { seed: 81, numRuns: 3000 },
  );
});
