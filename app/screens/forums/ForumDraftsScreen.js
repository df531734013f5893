import { GAP } from "@tarim-agi/rules/metrics";

import DraftCard from "#/components/drafts/DraftCard";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useDraftList } from "#/hooks/useDrafts";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { DRAFTS } from "#/text/drafts";
import { FORUM_DRAFTS } from "#/text/forums";
import { FORUM_TITLES } from "#/text/forumTitles";

function cardOf({ id, kind, content: { topicId, replyId, body } }) {
  const note = CONTENT_KINDS[kind].name;
  if (kind === "reply")
    return { text: body, note: replyId ? DRAFTS.ofEdit : note, to: ["TopicDetail", { id: topicId }] };
  return { note: topicId ? DRAFTS.ofEdit : note, to: ["TopicEditor", { taslak: id }] };
}

export default function ForumDraftsScreen() {
  const { items, isFetched } = useDraftList("topic", "reply");

  return (
    <Screen>
      <TopBar title={FORUM_TITLES.drafts} />
      <ScrollBody style={{ gap: GAP }}>
        {items.map((draft) => (
          <DraftCard key={draft.id} draft={draft} {...cardOf(draft)} />
        ))}
        {isFetched && items.length === 0 && (
          <StateMessage icon="document-text-outline" {...FORUM_DRAFTS.empty} />
        )}
      </ScrollBody>
    </Screen>
  );
}
