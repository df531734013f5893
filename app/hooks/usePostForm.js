import { hasSameUnit, isSameValue, PRICING_FIELDS } from "@tarim-agi/rules/changes";
import { slotsOf } from "@tarim-agi/rules/photos";
import { profileSchema } from "@tarim-agi/rules/schemas/profile";
import { useEffect, useEffectEvent, useMemo } from "react";

import { saveChanges } from "#/api/changes";
import { feelSuccess } from "#/device/haptics";
import { confirm } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { DRAFTS } from "#/text/drafts";

import { addPhone } from "./useAccount";
import { useDraft } from "./useDrafts";
import { useForm } from "./useForm";

const urlsOf = (photos) => photos.map(({ url }) => url);

/** An edit's draft, with the post's new values in the fields that its user has not touched; null if there are none. */
function caughtUp({ content, photos }, post, toTyped) {
  const { base } = content;
  const [typed, was, now] = [
    { ...content, photos: urlsOf(photos) },
    { ...toTyped(base), photos: base.photos },
    { ...toTyped(post), photos: post.photos },
  ];
  const isTouched = (name) => !isSameValue(typed[name], was[name]);
  // Amounts never pass into another unit unseen: saving asks about them.
  const isUnitInDoubt = !hasSameUnit(typed, now) && PRICING_FIELDS.some(isTouched);
  const outdated = Object.keys(now)
    .filter((name) => !isTouched(name) && !isSameValue(was[name], now[name]))
    .filter((name) => !(isUnitInDoubt && PRICING_FIELDS.includes(name)));
  if (outdated.length === 0) return null;

  const take = (values) => Object.fromEntries(outdated.map((name) => [name, values[name]]));
  const { photos: urls, ...fields } = take(now);
  return {
    content: { ...content, ...fields, base: { ...base, ...take(post) } },
    photos: urls ? slotsOf(urls) : photos,
  };
}

/**
 * The form of an ad, service, topic or reply, with its draft. It calls `publish` for a new post, and
 * `change` for the one with `postId`; `source` is that post's query. `isReady` may ask a last question about the
 * values, `describe` is as `saveChanges` takes it, and `onDone` gets the saved post.
 */
export function usePostForm({
  kind,
  start,
  postId,
  source,
  toTyped,
  schema,
  publish,
  change,
  describe,
  isReady,
  onDone,
  onProblem,
}) {
  const profile = useOwnProfile();
  const asksForPhone = "phone" in start.content && !profile.phone && !profile.declinesPhone;

  const form = useForm({
    schema: useMemo(
      () => (asksForPhone ? schema.shape({ phone: profileSchema.fields.phone }) : schema),
      [asksForPhone, schema],
    ),
    initialValues: start.content,
    onProblem,
    async save({ phone, ...fields }) {
      if (isReady && !(await isReady(fields))) return;
      if (phone) await addPhone(phone);
      const values = schema.fields.photos ? { ...fields, photos: urlsOf(draft.photos) } : fields;
      const post = await (postId ? saveEdit : saveNew)(values);
      if (!post) return;
      feelSuccess();
      onDone(post);
    },
  });
  const draft = useDraft(kind, start, form);

  /** Returns nothing if an earlier version is published, and its user wants no second post. */
  async function saveNew(values, hasTwin = Boolean(draft.stored?.publishedId)) {
    if (hasTwin && !(await confirm(DRAFTS.secondPostQuestion))) return undefined;
    return draft
      .publish((identity) => publish({ ...values, ...identity }))
      .catch((error) => {
        if (error.code === "draft_published") return saveNew(values, true);
        throw error.code === "draft_changed" ? new Error(DRAFTS.changedMeanwhile) : error;
      });
  }

  async function saveEdit(values) {
    // Release 0.1.0 kept no base, so its user is asked about every field that differs from the post.
    const { base = {} } = form.values;
    const send = (changes) => change({ ...changes, id: postId });
    const post = await saveChanges({ id: postId, base, values, send, describe }).catch((error) => {
      // The editor then offers to publish it anew.
      if (error.status === 404) source?.refetch();
      throw error;
    });
    draft.discard();
    return post;
  }

  const current = postId && !source?.isFetching && source?.data;
  const catchUp = useEffectEvent(() => {
    const work = draft.stored?.content.base && !form.isSaving && caughtUp(draft.stored, current, toTyped);
    if (work) draft.edit(() => work);
  });
  useEffect(() => {
    if (current) catchUp();
  }, [current]);

  return { form, draft, asksForPhone };
}
