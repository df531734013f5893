import { useNavigation } from "@react-navigation/native";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { forumsFor } from "@tarim-agi/rules/forums";
import { FORUM_LIMITS } from "@tarim-agi/rules/limits";
import { topicSchema } from "@tarim-agi/rules/schemas/forum";

import DraftNote from "#/components/drafts/DraftNote";
import DraftNotices from "#/components/drafts/DraftNotices";
import BodyField from "#/components/forums/editor/BodyField";
import PhotoWell, { photosBlocker } from "#/components/photos/PhotoWell";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SelectField from "#/components/ui/SelectField";
import SubmitButton from "#/components/ui/SubmitButton";
import TextField from "#/components/ui/TextField";
import TopBar from "#/components/ui/TopBar";
import { changeTopic, publishTopic } from "#/hooks/useForums";
import { useGoBack } from "#/hooks/useNavigationActions";
import { useDraftPhotos } from "#/hooks/usePhotos";
import { usePostForm } from "#/hooks/usePostForm";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { COMMON } from "#/text/common";
import { POSTS, TOPIC_EDITOR } from "#/text/forums";

/** Publishes or edits a topic, in a `PostEditor`. */
export default function TopicForm({ title, editor }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const regionalForums = forumsFor(useOwnProfile().provinceId).filter(({ scope }) => scope === "regional");
  const topicId = editor.postId;

  const { form, draft } = usePostForm({
    ...editor,
    schema: topicSchema,
    publish: publishTopic,
    change: changeTopic,
    onDone({ id }) {
      toast(topicId ? POSTS.saved : TOPIC_EDITOR.published);
      return topicId ? goBack() : navigation.replace("TopicDetail", { id });
    },
  });
  const photos = useDraftPhotos(draft, FORUM_LIMITS.photos);

  return (
    <Screen>
      <TopBar size="form" title={title} />
      <ScrollBody size="form">
        <DraftNotices editor={editor} draft={draft} />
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
        <BodyField key={draft.resets} {...form.field("body")} />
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
    </Screen>
  );
}
