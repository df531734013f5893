import { useNavigation } from "@react-navigation/native";
import debounce from "lodash.debounce";
import { useEffect, useRef, useState } from "react";
import { v4 as uuid } from "uuid";

import { openDraftIds, syncDrafts } from "#/api/draftSync";
import { draftWithId, putDraft, useDraftStore } from "#/stores/drafts";
import { confirm } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { DRAFTS } from "#/text/drafts";

const sendSoon = debounce(() => syncDrafts({ sendOnly: true }), 1000, { maxWait: 10_000 });

/** The user's drafts of these kinds, newest first, with those from their other devices. */
export function useDraftList(...kinds) {
  const ownerId = useOwnProfile()?.id;
  const drafts = useDraftStore((store) => store.drafts);
  const [isFetched, setIsFetched] = useState(false);

  useEffect(() => {
    syncDrafts().then(() => setIsFetched(true));
  }, []);

  const items = Object.values(drafts)
    .filter((draft) => draft.ownerId === ownerId && kinds.includes(draft.kind) && !draft.isDiscarded)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  return { items, isFetched };
}

function discardDraft(id) {
  const draft = draftWithId(id);
  if (!draft) return;
  putDraft({ ...draft, content: {}, photos: [], isDiscarded: true, isSynced: false });
  syncDrafts({ sendOnly: true });
}

export async function askToDiscardDraft(id) {
  if (await confirm({ ...DRAFTS.discardQuestion, isDestructive: true })) discardDraft(id);
}

/**
 * Saves an editor's `content` and `photos` whenever they change: on the device at once, and to the
 * account soon after. With `isInAddress` its id goes into the `taslak` parameter, for a reload.
 * Publish under `id`, then call `finish`. `state` is null, "device", "account",
 * "overLimit" (the account has no room for it) or "unsaved".
 */
export function useDraft({ kind, draftId, content, photos = [], isInAddress = true }) {
  const navigation = useNavigation();
  const ownerId = useRef(useOwnProfile().id).current;
  const [id, setId] = useState(() => draftId ?? uuid());
  const snapshot = JSON.stringify({ content, photos });
  const lastSaved = useRef(snapshot);
  const isFinished = useRef(false);

  useEffect(() => {
    openDraftIds.add(id);
    const stop = useDraftStore.subscribe(({ lastFork }, before) => {
      if (lastFork !== before.lastFork && lastFork.from === id) setId(lastFork.to);
    });
    return () => {
      stop();
      openDraftIds.delete(id);
      sendSoon.flush();
    };
  }, [id]);

  useEffect(() => {
    if (snapshot === lastSaved.current || isFinished.current) return;
    lastSaved.current = snapshot;
    const { revision = 0, isOverLimit } = draftWithId(id) ?? {};
    putDraft({
      id,
      ownerId,
      kind,
      ...JSON.parse(snapshot),
      revision,
      isOverLimit,
      updatedAt: new Date().toISOString(),
      isSynced: false,
    });
    sendSoon();
  }, [snapshot, id, ownerId, kind]);

  const state = useDraftStore(({ drafts, isDeviceFull }) => {
    if (!drafts[id] || drafts[id].isDiscarded) return null;
    if (drafts[id].isSynced) return "account";
    if (isDeviceFull) return "unsaved";
    return drafts[id].isOverLimit ? "overLimit" : "device";
  });

  const exists = state !== null;
  useEffect(() => {
    if (exists && isInAddress) navigation.setParams({ taslak: id });
  }, [exists, isInAddress, id, navigation]);

  function finish() {
    isFinished.current = true;
    discardDraft(id);
  }

  return { id, state, finish };
}
