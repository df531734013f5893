import { forumOf } from "@tarim-agi/rules/forums";

import PostEditor from "#/components/drafts/PostEditor";
import StateMessage from "#/components/ui/StateMessage";
import { useEditedId } from "#/hooks/useEditorStart";
import { useTopic } from "#/hooks/useForums";
import { useOwnProfile } from "#/stores/session";
import { TOPIC_EDITOR } from "#/text/forums";
import { FORUM_TITLES } from "#/text/forumTitles";

import TopicForm from "./TopicForm";

// A general forum follows from the category, so `forumId` only ever names a regional one.
const blankIn = (forum) => ({
  title: "",
  categoryId: forum?.categoryId ?? null,
  body: "",
  forumId: forum?.scope === "regional" ? forum.id : null,
});

const toTyped = ({ title, body, categoryId }) => ({ title, body, categoryId });

/** Opens a draft (`taslak`), a topic to edit (`duzenle`), or a new one in a `forum`. */
export default function TopicEditorScreen({ route: { params = {} } }) {
  const ownId = useOwnProfile().id;
  const postId = useEditedId("topic", params);
  const source = useTopic(postId);
  // A deleted topic that others have answered stays, without an author.
  const isWithdrawn = source.data?.withdrawn && Boolean(params.taslak);
  const isForeign = source.data && source.data.authorId !== ownId && !isWithdrawn;

  return (
    <PostEditor
      kind="topic"
      Form={TopicForm}
      titles={{ new: FORUM_TITLES.newTopic, edit: TOPIC_EDITOR.editTitle }}
      draftId={params.taslak}
      postId={postId}
      source={postId && source}
      blank={blankIn(forumOf(Number(params.forum)))}
      toTyped={toTyped}
      isWithdrawn={isWithdrawn}
      refusal={isForeign && <StateMessage icon="lock-closed-outline" {...TOPIC_EDITOR.notOwn} />}
    />
  );
}
