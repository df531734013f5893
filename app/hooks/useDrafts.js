import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { v4 as uuid } from "uuid";

import { draftEngine } from "#/api/draftSync";
import { draftStore, useDraftStore } from "#/stores/drafts";
import { confirm } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { DRAFTS } from "#/text/drafts";

const sendSoon = debounce(draftEngine.send, 1000, { maxWait: 10_000 });

/** The user's drafts of these kinds that are on this device, newest first. */
export function useKeptDrafts(...kinds) {
  const ownerId = useOwnProfile()?.id;
  return Object.values(useDraftStore((store) => store.drafts))
    .filter((draft) => draft.ownerId === ownerId && kinds.includes(draft.kind) && !draft.isDiscarded)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
}

/** The same, and it fetches those from the user's other devices. */
export function useDraftList(...kinds) {
  const [isFetched, setIsFetched] = useState(false);
  useEffect(() => {
    draftEngine.sync().then(() => setIsFetched(true));
  }, []);
  return { items: useKeptDrafts(...kinds), isFetched };
}

export async function askToDiscardDraft(id) {
  if (await confirm({ ...DRAFTS.discardQuestion, isDestructive: true })) draftEngine.discard(id);
}

function stateOf(draft, didNotFit) {
  if (!draft) return null;
  if (draft.isSynced) return "account";
  if (didNotFit) return "unsaved";
  return draft.isOverLimit ? "overLimit" : "device";
}

/**
 * Keeps a `useForm` form and its draft alike. What is typed is saved on the device at once, and to
 * the account soon after. What arrives from elsewhere resets the form, and `resets` counts that.
 * `state` is null, "device", "account", "overLimit" (the account has no room for it) or "unsaved".
 */
export function useDraft(kind, { draftId, content, photos = [] }, form) {
  const ownerId = useOwnProfile().id;
  const [editor] = useState(() =>
    draftEngine.editorOf(draftId ?? uuid(), { ownerId, kind, content, photos }),
  );
  const stored = useDraftStore(({ drafts }) =>
    drafts[editor.id]?.isDiscarded ? undefined : drafts[editor.id],
  );
  const didNotFit = useDraftStore((store) => store.didNotFit[editor.id]);
  const [resets, setResets] = useState(0);

  function edit(update) {
    editor.edit(update);
    sendSoon();
  }

  useEffect(() => {
    editor.open();
    return () => {
      editor.close();
      if (draftStore.find(editor.id)) draftEngine.sync();
    };
  }, [editor]);

  const typed = JSON.stringify(form.values);
  const agreed = useRef(typed);
  const saveTyped = useEffectEvent(() => edit(() => ({ content: form.values })));
  useEffect(() => {
    if (typed === agreed.current) return;
    agreed.current = typed;
    saveTyped();
  }, [typed]);

  const showArrived = useEffectEvent(({ drafts }, before) => {
    const [now, earlier] = [drafts, before.drafts].map((all) => JSON.stringify(all[editor.id]?.content));
    if (!now || now === earlier || now === agreed.current) return;
    const values = { ...content, ...drafts[editor.id].content };
    agreed.current = JSON.stringify(values);
    form.reset(values);
    setResets((count) => count + 1);
  });
  useEffect(() => draftStore.subscribe((...states) => showArrived(...states)), []);

  // The photos stay on screen while the editor of a published draft closes.
  const [lastPhotos, setLastPhotos] = useState(photos);
  if (stored && stored.photos !== lastPhotos) setLastPhotos(stored.photos);

  return {
    id: editor.id,
    stored,
    photos: lastPhotos,
    state: stateOf(stored, didNotFit),
    resets,
    edit,
    publish: editor.publish,
    discard: () => draftEngine.discard(editor.id),
  };
}
