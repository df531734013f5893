import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { check } from "../schemas/check.js";
import { idField, setField } from "../schemas/fields.js";
import { boolean, number, object, string } from "../schemas/yup.js";

const flat = {
  id: idField(),
  name: string().trim(),
  count: number(),
  isOn: boolean(),
  ids: setField(idField()),
};
const schema = object({ ...flat, inner: object(flat) });

test("any JSON is accepted or refused, and never throws", () => {
  const key = fc.constantFrom(...Object.keys(schema.fields), "toString", "valueOf", "constructor", "other");
  const { record } = fc.letrec((tie) => ({
    record: fc.dictionary(key, tie("value"), { maxKeys: 2, noNullPrototype: true }),
    value: fc.oneof(
      { maxDepth: 3 },
      fc.jsonValue({ maxDepth: 0 }),
      fc.array(tie("value"), { maxLength: 2 }),
      tie("record"),
    ),
  }));
  fc.assert(
    fc.property(record, (input) => {
      const { value, fields } = check(schema, input);
      assert.notEqual(Boolean(value), Boolean(fields));
    }),
    { seed: 8, numRuns: 2000 },
  );
});
