import { timeAgo } from "@tarim-agi/rules/dates";

import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { POSTS } from "#/text/forums";

import TopicCard from "./TopicCard";
import UnlessBlocked from "./UnlessBlocked";

/** A topic or a reply of `usePostsOf`. Either opens its topic. */
export default function PostCard({ post }) {
  if (!post.topicId) return <TopicCard topic={post} namesForum />;

  return (
    <UnlessBlocked post={post}>
      <Panel to={["TopicDetail", { id: post.topicId, yanit: post.id }]} style={{ gap: 8 }}>
        <HStack wraps isSpread>
          <HStack gap={6}>
            <Tag tone="muted" icon="arrow-undo-outline" label={POSTS.reply} />
            {post.status === "hidden" && <Tag tone="warning" icon="eye-off-outline" label={POSTS.hidden} />}
          </HStack>
          <Text variant="caption" tone="muted">
            {timeAgo(post.createdAt)}
          </Text>
        </HStack>
        <VStack gap={2}>
          <Text weight="semibold">{POSTS.title(post.topicTitle)}</Text>
          <Text variant="small" tone="muted" numberOfLines={3}>
            {post.body}
          </Text>
        </VStack>
      </Panel>
    </UnlessBlocked>
  );
}
