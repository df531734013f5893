import { useNavigation } from "@react-navigation/native";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { forumsFor } from "@tarim-agi/rules/forums";
import { FORUM_LIMITS } from "@tarim-agi/rules/limits";
import { topicSchema } from "@tarim-agi/rules/schemas/forum";

import UnfinishedDraft from "#/components/drafts/UnfinishedDraft";
import BodyField from "#/components/forums/editor/BodyField";
import PhotoWell, { photosBlocker } from "#/components/photos/PhotoWell";
import DraftNote from "#/components/ui/DraftNote";
import { Footer, ScrollBody } from "#/components/ui/Screen";
import SelectField from "#/components/ui/SelectField";
import SubmitButton from "#/components/ui/SubmitButton";
import TextField from "#/components/ui/TextField";
import { feelSuccess } from "#/device/haptics";
import { useDraft } from "#/hooks/useDrafts";
import { useForm } from "#/hooks/useForm";
import { changeTopic, publishTopic } from "#/hooks/useForums";
import { useGoBack } from "#/hooks/useNavigationActions";
import { usePhotos } from "#/hooks/usePhotos";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { POSTS, TOPIC_EDITOR } from "#/text/forums";

/** A new topic, or with a `topicId` in its content an edit. `unfinished` is an earlier draft to offer instead. */
export default function TopicForm({ start, unfinished }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const regionalForums = forumsFor(useOwnProfile().provinceId).filter(({ scope }) => scope === "regional");
  const { topicId } = start.content;

  const photos = usePhotos({ initial: start.photos, max: FORUM_LIMITS.photos });
  const form = useForm({
    schema: topicSchema,
    initialValues: start.content,
    async save(content) {
      const send = topicId ? changeTopic : publishTopic;
      const { id } = await send({ ...content, id: topicId ?? draft.id, photos: photos.urls });
      draft.finish();
      feelSuccess();
      toast(topicId ? POSTS.saved : TOPIC_EDITOR.published);
      return topicId ? goBack() : navigation.replace("TopicDetail", { id });
    },
  });
  const draft = useDraft({
    kind: "topic",
    draftId: start.draftId,
    content: form.values,
    photos: photos.photos,
  });

  return (
    <>
      <ScrollBody size="form">
        {unfinished && !draft.state && <UnfinishedDraft draft={unfinished} />}
        <TextField
          label={TOPIC_EDITOR.title}
          placeholder={TOPIC_EDITOR.titleExample}
          limit={FORUM_LIMITS.title.max}
          {...form.field("title")}
        />
        <SelectField
          label={TOPIC_EDITOR.category}
          options={categoriesOfKind("forum")}
          {...form.field("categoryId")}
        />
        <BodyField {...form.field("body")} />
        <PhotoWell photos={photos} />
        {!topicId && (
          <SelectField
            label={TOPIC_EDITOR.forum}
            placeholder={TOPIC_EDITOR.generalForum}
            options={regionalForums}
            {...form.field("forumId")}
          />
        )}
      </ScrollBody>
      <Footer>
        <DraftNote state={draft.state} />
        <SubmitButton
          form={form}
          label={topicId ? COMMON.save : TOPIC_EDITOR.publish}
          blockedBy={photosBlocker(photos)}
        />
      </Footer>
    </>
  );
}
