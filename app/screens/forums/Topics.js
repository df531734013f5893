import TopicCard from "#/components/forums/TopicCard";
import { FLOATING_CLEARANCE } from "#/components/ui/FloatingButton";
import PagedList from "#/components/ui/PagedList";
import StateMessage from "#/components/ui/StateMessage";
import { useTopicList } from "#/hooks/useForums";
import { FORUMS } from "#/text/forums";

/** The topics of a forum, or without `forumId` of all, that match `q`. */
export default function Topics({ forumId, q, header }) {
  return (
    <PagedList
      list={useTopicList({ forum: forumId, q })}
      renderItem={(topic) => <TopicCard topic={topic} namesForum={!forumId} />}
      header={header}
      empty={
        q ? (
          <StateMessage icon="search-outline" {...FORUMS.noMatch} />
        ) : (
          <StateMessage icon="chatbubbles-outline" {...FORUMS.none} />
        )
      }
      resetKey={q}
      clearance={FLOATING_CLEARANCE}
    />
  );
}
