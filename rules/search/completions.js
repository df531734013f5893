import { EXPERT_TERMS, GROUPS, PRODUCTS } from "../catalogue/products.js";
import { DISTRICTS, placeName, PROVINCES } from "../places.js";
import { keyOf } from "./lexicon.js";
import { withRepairs } from "./repairs.js";
import { splitText } from "./words.js";

const SHORTEST = 2;
const LONGEST_PHRASE = 4;

/** Something to offer. It is found best by how its `names` begin, and else by a later word of the first. */
function offer(completion, names) {
  const parts = names[0].split(" ");
  const laterKeys = parts.slice(1).map((_, index) => keyOf(parts.slice(index + 1).join(" ")));
  return { completion, keys: names.map(keyOf), laterKeys };
}

const conceptOffer = ({ type, id, name, otherNames }) =>
  offer(
    {
      type: type === "expertise" ? "profession" : type,
      label: name,
      words: name,
      ...(type === "product" && { productId: id }),
    },
    [name, ...otherNames],
  );

function varietyOffers({ id, name, varieties, types }) {
  return [...varieties, ...types].map((spellings) => {
    const [variety] = spellings;
    const holdsName =
      variety.includes(" ") && keyOf(variety).includes(keyOf(name.split(" ").at(-1)).slice(0, -1));
    const label = holdsName ? variety[0].toLocaleUpperCase("tr") + variety.slice(1) : `${name} (${variety})`;
    const names = [name + variety, ...spellings.map((spelling) => spelling + name)];
    return offer({ type: "variety", label, words: label, productId: id }, names.map(keyOf));
  });
}

const placeOffer = (name, place) =>
  offer({ type: "place", label: placeName(place), words: name, ...place }, [name]);

const provinces = PROVINCES.map(({ id, name }) => placeOffer(name, { provinceId: id }));
const districts = DISTRICTS.filter(({ name }) => name !== "Merkez").map(({ id, name, provinceId }) =>
  placeOffer(name, { provinceId, districtId: id }),
);
const listed = [...PRODUCTS.filter(({ plantId }) => !plantId), ...GROUPS].map(conceptOffer);
const grown = PRODUCTS.filter(({ plantId }) => plantId).map(conceptOffer);

// The likelier offers come first.
const FOR_ADS = [...listed, ...provinces, ...grown, ...PRODUCTS.flatMap(varietyOffers), ...districts];
const FOR_OTHERS = [...EXPERT_TERMS.map(conceptOffer), ...provinces, ...districts];

function matchesOf(offers, typed) {
  const ranks = [[], [], [], []];
  const begins = (key) => key.startsWith(typed);
  for (const { completion, keys, laterKeys } of offers) {
    if (keys.some(begins)) ranks[keys.includes(typed) ? 0 : begins(keys[0]) ? 1 : 2].push(completion);
    else if (laterKeys.some(begins)) ranks[3].push(completion);
  }
  return ranks.flat();
}

function completeWords(query, words, offers) {
  const found = new Map();
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length; start++) {
    const typed = words
      .slice(start)
      .map(({ word }) => word.text)
      .join("");
    if (typed.length < SHORTEST) continue;
    const before = query.slice(0, words[start].from).replace(/\($/, "").trimStart();
    for (const completion of matchesOf(offers, typed))
      if (!found.has(completion)) found.set(completion, before);
  }
  return [...found];
}

/**
 * What the end of a query may become, the likeliest first, as `{ q, label, type }` with a
 * `productId`, or a `provinceId` and perhaps a `districtId`. `q` is the whole query to search
 * for, and `type` is "product", "variety", "group", "profession" or "place".
 */
export function completions(query, { kind = "ad", limit = 8 } = {}) {
  const offers = kind === "ad" ? FOR_ADS : FOR_OTHERS;
  const typed = splitText(query);
  const asTyped = completeWords(query, typed, offers);
  const roots = () => withRepairs(typed).map((item) => ({ ...item, word: { text: item.word.roots[0] } }));
  const found = asTyped.length > 0 ? asTyped : completeWords(query, roots(), offers);
  return found
    .slice(0, limit)
    .map(([{ words, ...completion }, before]) => ({ ...completion, q: before + words }));
}
