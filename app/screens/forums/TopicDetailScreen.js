import { forumOf } from "@tarim-agi/rules/forums";

import IconButton from "#/components/ui/IconButton";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { useReplyList, useTopic } from "#/hooks/useForums";
import { usePageTitle } from "#/hooks/useNavigationActions";
import { useShare } from "#/hooks/useShare";
import { COMMON } from "#/text/common";
import { FORUMS } from "#/text/forums";
import { FORUM_TITLES } from "#/text/forumTitles";

import Thread from "./Thread";

/** `yanit` names a reply to point out. */
export default function TopicDetailScreen({ route: { params } }) {
  const query = useTopic(params.id);
  const replies = useReplyList(params.id);
  const share = useShare();
  const topic = dataOf(query);
  usePageTitle(topic?.title);

  return (
    <Screen>
      <TopBar title={topic ? FORUMS.name(forumOf(topic.forumId)) : FORUM_TITLES.topic}>
        {topic?.status === "visible" && topic.title !== "" && (
          <IconButton
            icon="share-social-outline"
            label={COMMON.share}
            onPress={() => share({ text: topic.title, path: `/konu/${topic.id}` })}
          />
        )}
      </TopBar>
      {topic ? (
        <Thread
          key={topic.id}
          topic={topic}
          replies={replies}
          linkedId={params.yanit}
          onRefresh={query.refetch}
        />
      ) : (
        <ScrollBody>
          <QueryState query={query} kind="topic" />
        </ScrollBody>
      )}
    </Screen>
  );
}
