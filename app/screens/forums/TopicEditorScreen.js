import { forumOf } from "@tarim-agi/rules/forums";

import QueryState from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useEditorStart } from "#/hooks/useEditorStart";
import { useTopic } from "#/hooks/useForums";
import { uploadedPhotos } from "#/hooks/usePhotos";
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

const fromTopic = ({ id, title, body, categoryId, photos }) => ({
  content: { title, body, categoryId, topicId: id },
  photos: uploadedPhotos(photos),
});

/** Opens a draft (`taslak`), a topic to edit (`duzenle`), or a new one in a `forum`. */
export default function TopicEditorScreen({ route: { params = {} } }) {
  const ownId = useOwnProfile().id;
  const source = useTopic(params.duzenle);
  const { start, drafts } = useEditorStart({
    kind: "topic",
    draftId: params.taslak,
    blank: blankIn(forumOf(Number(params.forum))),
    source: params.duzenle && source,
    fromSource: fromTopic,
  });
  const topicId = start?.content.topicId ?? params.duzenle;
  const isRefused = source.data && source.data.authorId !== ownId;

  return (
    <Screen>
      <TopBar size="form" title={topicId ? TOPIC_EDITOR.editTitle : FORUM_TITLES.newTopic} />
      {start && !isRefused ? (
        <TopicForm start={start} unfinished={drafts.find(({ content }) => content.topicId === topicId)} />
      ) : (
        <ScrollBody size="form">
          {isRefused ? (
            <StateMessage icon="lock-closed-outline" {...TOPIC_EDITOR.notOwn} />
          ) : (
            <QueryState query={source} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
