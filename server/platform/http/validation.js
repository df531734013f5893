import { check } from "@tarim-agi/rules/schemas/check";
import { LRUCache } from "lru-cache";

import { invalid, notFound, Refusal } from "#server/platform/errors.js";

const MAX_DEPTH = 8;

const unreadable = (message) => new Refusal(422, "unreadable", message);

function isDeeperThan(depth, value) {
  if (value === null || typeof value !== "object") return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

const mayBeLeftOut = ({ spec }) => spec.optional && spec.default === undefined;

/** Returns the part of a schema that bears on some input: yup takes as long over an absent field. */
function narrowing(schema) {
  const { fields } = schema;
  const names = Object.keys(fields);
  const always = new Set(names.filter((name) => !mayBeLeftOut(fields[name].resolve({ parent: {} }))));
  const parts = new LRUCache({ max: 100, memoMethod: (key) => schema.pick(key.split(",")) });
  return (input) => {
    const matters = (name) => always.has(name) || name in input || fields[name].deps.some(matters);
    return parts.memo(names.filter(matters).join());
  };
}

const VALIDATORS = {
  body: (schema) => (body) => {
    if (typeof (body ?? {}) !== "object" || Array.isArray(body))
      return { error: unreadable("İstek bir JSON nesnesi olmalı.") };
    if (isDeeperThan(MAX_DEPTH, body)) return { error: unreadable("İstek çok fazla iç içe değer içeriyor.") };
    return outcome(check(schema, body ?? {}), invalid);
  },
  querystring(schema) {
    const schemaFor = narrowing(schema);
    return (query) => {
      // An empty parameter means "not set".
      const given = Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
      return outcome(check(schemaFor(given), given), invalid);
    };
  },
  // A malformed id names nothing.
  params: (schema) => (params) => outcome(check(schema, { ...params }), () => notFound()),
};

const outcome = ({ value, fields }, refuse) => (fields ? { error: refuse(fields) } : { value });

/** Validates requests with the yup schemas that the app's forms use. */
export function useYupValidation(app) {
  app.setValidatorCompiler(({ schema, httpPart }) => VALIDATORS[httpPart](schema));

  // Many clients label every request as JSON, also one without a body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null, undefined) : parseJson(request, text, done),
  );
}
