import { useState } from "react";

import { useDraftList } from "./useDrafts";

function findStart({ draftId, blank, source, fromSource }, drafts) {
  const draft = drafts.items.find(({ id }) => id === draftId);
  // Another device may have carried on with a draft that this one has nothing to add to.
  if (draftId && !drafts.isFetched && draft?.isSynced !== false) return null;
  if (draft) return { draftId, content: { ...blank, ...draft.content }, photos: draft.photos };
  if (!source) return { content: blank, photos: [] };

  // A cached copy may be older than a change made on another device.
  if (source.isFetching || !source.data || [403, 404].includes(source.error?.status)) return null;
  const { content, photos = [] } = fromSource(source.data);
  return { content: { ...blank, ...content }, photos };
}

/**
 * What an editor starts from: the draft with `draftId`, else the record of the query `source`, which
 * `fromSource` turns into `{ content, photos }`, else `blank`. `start` is null while that is on its
 * way, and never changes afterwards. `drafts` are all of this `kind`.
 */
export function useEditorStart({ kind, ...origins }) {
  const drafts = useDraftList(kind);
  const [start, setStart] = useState(null);
  const found = start ?? findStart(origins, drafts);
  if (found !== start) setStart(found);
  return { start: found, drafts: drafts.items };
}
