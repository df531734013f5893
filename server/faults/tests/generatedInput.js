import fc from "fast-check";

const ODD_TEXT = [
  ...[
    "",
    " ",
    "\0",
    "a\0b c",
    "\ud800",
    "buğday \udfff",
    "\u202e",
    "İIıi",
    "🌾".repeat(90),
    "ğ".repeat(12_000),
  ],
  ...[
    "'",
    '"',
    "%",
    "_",
    "\\",
    "$&",
    "' or 1=1 --",
    "../..",
    "<script>",
    "<p>\0</p>",
    "<a href=x>&#0;&#xd800;",
  ],
  ...["__proto__", "constructor", "toString", "null", "NaN", "true", "http://", "https://[", "+90", "@"],
  ...[
    "0",
    "-1",
    "1.5",
    "1e400",
    "2147483648",
    "9".repeat(30),
    "1.250,5",
    "0,0",
    "90,180",
    "-90,-180",
    "NaN,NaN",
  ],
];
const ODD_NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

const oddScalar = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXT) },
  { weight: 2, arbitrary: fc.constantFrom(...ODD_NUMBERS, null, true) },
  { weight: 1, arbitrary: fc.string({ unit: "binary" }) },
);

export const oddValue = fc.oneof(
  { weight: 6, arbitrary: oddScalar },
  { weight: 2, arbitrary: fc.array(oddScalar, { maxLength: 3 }) },
  { weight: 1, arbitrary: fc.constantFrom({}, { toString: 1, valueOf: 1 }, { length: 1e9 }, [[]]) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 3 }) },
);

/** A token as a list hands out, around values that no list would put there. */
const forgedPage = fc
  .array(fc.oneof(fc.constantFrom(...ODD_NUMBERS, 1, 1.8e12), fc.constantFrom("a", "\0", "\ud800")), {
    minLength: 1,
    maxLength: 4,
  })
  .map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));

const OF_TYPE = {
  string: fc.constant("Örnek olarak yazılmış bir metin"),
  boolean: fc.boolean(),
  number: fc.integer({ min: 0, max: 50 }),
  integer: fc.integer({ min: 0, max: 50 }),
};

/** A value that stands a chance of passing: one seen under this name before, or one of its type. */
function likelyValue(name, schema, seen) {
  if (schema.enum?.length > 0) return fc.constantFrom(...schema.enum);
  if (seen.has(name)) return fc.constantFrom(...seen.get(name));
  const [type] = [schema.type].flat();
  if (type === "array")
    return fc.array(likelyValue(name.replace(/s$/, ""), schema.items ?? {}, seen), { maxLength: 2 });
  if (type === "object") return likelyRecord(schema, seen);
  return OF_TYPE[type] ?? OF_TYPE.string;
}

function likelyRecord({ properties = {}, required = [] }, seen) {
  const fields = Object.entries(properties).map(([name, schema]) => {
    const value = likelyValue(name, schema, seen);
    return [
      name,
      required.includes(name) ? value : fc.oneof(fc.constant(undefined), fc.constant(undefined), value),
    ];
  });
  return fc.record(Object.fromEntries(fields));
}

/**
 * Likely fields, over which goes what an `example` record holds under the same names, so that they
 * agree with each other. Then most often one field is spoilt: spoiling all would test only the first check.
 */
export function nearlyRight(schema, example, seen) {
  const names = Object.keys(schema.properties ?? {});
  if (names.length === 0) return fc.constant({});

  const spoiling = fc
    .constantFrom(...names)
    .chain((name) => fc.record({ [name]: name === "page" ? fc.oneof(forgedPage, oddValue) : oddValue }));
  const agreed = names.filter((name) => name !== "id" && (example[name] ?? null) !== null);
  return fc.tuple(likelyRecord(schema, seen), fc.option(spoiling, { freq: 3 })).map(([likely, spoilt]) => ({
    ...likely,
    ...Object.fromEntries(agreed.map((name) => [name, example[name]])),
    ...spoilt,
  }));
}
