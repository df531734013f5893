import { useMemo } from "react";

import { repliesApi, topicsApi } from "#/api/forums";
import { KEYS } from "#/api/keys";

import { usePagedList } from "./usePagedList";

const SOURCES = [topicsApi.list, (query) => repliesApi.list({ ...query, order: "newest" })];
const ENDED = { items: [], nextPage: null };

const timeOf = (post) => Date.parse(post.lastActivityAt ?? post.createdAt);

/** The next page of both lists. Below `completeTo`, one of them may have more that belongs in between. */
async function fetchBoth({ author, page: cursors }) {
  const pages = await Promise.all(
    SOURCES.map((list, index) =>
      cursors && !cursors[index] ? ENDED : list({ author, page: cursors?.[index] }),
    ),
  );
  const unfinished = pages.filter(({ nextPage }) => nextPage);
  return {
    items: pages.flatMap(({ items }) => items),
    nextPage: unfinished.length > 0 ? pages.map(({ nextPage }) => nextPage) : null,
    completeTo: Math.max(0, ...unfinished.map(({ items }) => timeOf(items.at(-1)))),
  };
}

/** A person's topics and replies as one list for `PagedList`, latest first. `PostCard` shows either. */
export function usePostsOf(author, options) {
  const list = usePagedList(KEYS.topics.named("postsOf"), fetchBoth, { author }, options);
  const completeTo = list.data?.pages.at(-1).completeTo;
  const items = useMemo(
    () => list.items?.filter((post) => timeOf(post) >= completeTo).sort((a, b) => timeOf(b) - timeOf(a)),
    [list.items, completeTo],
  );
  return { ...list, items };
}
