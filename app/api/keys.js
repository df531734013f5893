import { CONTENT_KINDS } from "#/text/contentKinds";

const keysUnder = (root) => ({
  all: [root],
  one: (id) => [root, "one", id],
  list: [root, "list"],
  named: (name, ...params) => [root, name, ...params],
});

const CONTENT_ROOTS = Object.values(CONTENT_KINDS).map(({ queryRoot }) => queryRoot);
const OTHER_ROOTS = [
  "prices",
  "savedSearches",
  "notifications",
  "verification",
  "moderation",
  "files",
  "site",
  "products",
  "map",
  "device",
];

/**
 * Every query key, by its root: `KEYS.ads.all` matches all that is cached about ads, `one(id)` is a
 * record, `list` the public lists, and `named("favourites")` anything else.
 */
export const KEYS = Object.fromEntries(
  [...CONTENT_ROOTS, ...OTHER_ROOTS].map((root) => [root, keysUnder(root)]),
);

/** The keys that together match every kind of content. */
export const ALL_CONTENT = CONTENT_ROOTS.map((root) => KEYS[root].all);

export const isContentKey = ([root]) => CONTENT_ROOTS.includes(root);
