import { readdir } from "node:fs/promises";

/**
 * A kind of content that users publish and may report. An area declares one as the default export
 * of its `kind.js` or `…Kind.js`, and the code that serves all kinds reads it from here.
 *
 * @typedef {object} Kind
 * @property {string} name Its `targetType` in the API, as listed in `REPORT_TARGETS`.
 * @property {string} table Has `id` and `hiddenBy`.
 * @property {string} ownerColumn
 * @property {string} label Turkish for "your ad", as a notice to its owner begins.
 * @property {boolean} isListing Whether it is hidden along with its owner's profile.
 * @property {boolean} hasPhotos Whether it holds uploads under its id.
 * @property {(now) => *} isPublic An SQL condition on `table`: anyone may see the row. `now` is an SQL value.
 * @property {(context, id) => Promise<?object>} findContent What moderators read: `title`, `text`,
 *   `photos` and any fields of its own. Null once the item is deleted.
 * @property {(context, { ownerId, id }, cause) => Promise} hide For a listing, no `id` means all of the owner's.
 * @property {(context, { ownerId, id }, cause) => Promise} restore
 * @property {(context, id, { categoryId, productId }) => Promise} [refile] If its content has a `categoryId`:
 *   moves it to that category and, if one is given, that product. Nothing else of it changes.
 * @property {object} [searchIndex] If it can be searched: see search/entryQueries.js.
 * @property {(context, profileId) => Promise} [erase] Clears a batch of what would outlast the profile's row, and returns whether there may be more.
 * @property {(context, profileId) => Promise<object>} export Its lists in the owner's data, by name.
 */

const SERVER = new URL("../", import.meta.url);

/** @type {Record<string, Kind>} Filled when a context opens: a static import would run against the layers. */
export const KINDS = {};

export async function loadKinds() {
  const areas = (await readdir(SERVER, { withFileTypes: true })).filter((entry) => entry.isDirectory());
  for (const area of areas.map(({ name }) => name).sort()) {
    const files = (await readdir(new URL(area, SERVER))).filter((file) => /^(k|\w+K)ind\.js$/.test(file));
    for (const file of files.sort()) {
      const { default: kind } = await import(new URL(`${area}/${file}`, SERVER));
      KINDS[kind.name] = kind;
    }
  }
}

export const allKinds = () => Object.values(KINDS);
