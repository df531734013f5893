import { roundPoint } from "../distance.js";
import { SEARCH_LIMITS } from "../limits.js";
import { accept, reject } from "../reading.js";
import { wordsOf } from "../text.js";
import { idField, lineField, readField } from "./fields.js";
import { number, object, string } from "./yup.js";

// Parameters that several lists share.

export const pageField = () =>
  string().max(300).meta({ description: "A number from 1, or the last answer's nextPage" });

export const searchField = () =>
  lineField({ max: SEARCH_LIMITS.length }).test(
    "words",
    `En çok ${SEARCH_LIMITS.words} kelimeyle arayabilirsiniz.`,
    (query) => !query || wordsOf(query).length <= SEARCH_LIMITS.words,
  );

function readPoint(typed) {
  const [, lat, lng] = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/.exec(typed)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? accept(roundPoint({ lat, lng }))
    : reject("Konumu enlem,boylam biçiminde verin. Örnek: 37.87,32.49");
}

/** `lat,lng`, read as `{ lat, lng }`. */
export const nearField = () => readField(readPoint);

/** `radius` and the `near` that it needs. */
export const areaFields = () => ({
  radius: number().min(1).max(SEARCH_LIMITS.radius).meta({ description: "Kilometres from `near`" }),
  near: nearField().when("radius", ([radius], near) =>
    radius ? near.required("Uzaklığa göre aramak için konum gerekir.") : near,
  ),
});

export const pageQuery = object({ page: pageField() });
export const idParams = object({ id: idField().required() });
