import { slotsOf } from "@tarim-agi/rules/photos";
import { useState } from "react";

import { useDraftStore } from "#/stores/drafts";

import { useDraftList } from "./useDrafts";

// The draft of an edit names its post in `adId`, `serviceId`, `topicId` or `replyId`, and keeps in
// `base` the post as its user saw it, so that only what they changed is saved.

/** The id of the post that an editor changes: the one in its address, or in its draft. */
export function useEditedId(kind, { taslak, duzenle }) {
  const found = useDraftStore(({ drafts }) => drafts[taslak]?.content[`${kind}Id`]) ?? duzenle;
  const [id, setId] = useState(found);
  if (found && found !== id) setId(found);
  return id;
}

/** The content that an edit of `post` starts from. `toTyped` returns a post's fields as its form shows them. */
export function contentOfEdit(kind, post, toTyped) {
  const typed = toTyped(post);
  const base = Object.fromEntries([...Object.keys(typed), "photos"].map((name) => [name, post[name]]));
  return { ...typed, [`${kind}Id`]: post.id, base };
}

function findStart({ kind, draftId, postId, blank, source, toTyped }, drafts) {
  const draft = drafts.items.find(({ id }) => id === draftId);
  // Another device may have carried on with a draft that this one has nothing to add to.
  if (draftId && !drafts.isFetched && draft?.isSynced !== false) return null;
  if (draft) return { draftId, content: { ...blank, ...draft.content }, photos: draft.photos };
  if (!source) return { content: blank };

  // A cached copy may be older than a change made on another device.
  const post = source.data;
  if (source.isFetching || !post || [403, 404].includes(source.error?.status)) return null;
  const content = postId ? contentOfEdit(kind, post, toTyped) : toTyped(post);
  return { content: { ...blank, ...content }, photos: slotsOf(post.photos ?? []) };
}

/**
 * What an editor starts from: the draft with `draftId`, else the post of the query `source`, else
 * `blank`. `start` is null while that is on its way, and never changes afterwards. `unfinished` is an
 * earlier draft to offer instead.
 */
export function useEditorStart(origins) {
  const { kind, postId } = origins;
  const drafts = useDraftList(kind);
  const [start, setStart] = useState(null);
  const found = start ?? findStart(origins, drafts);
  if (found !== start) setStart(found);
  return { start: found, unfinished: drafts.items.find(({ content }) => content[`${kind}Id`] === postId) };
}
