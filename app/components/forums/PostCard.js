import TopicCard from "./TopicCard";
import UnlessBlocked from "./UnlessBlocked";
import { timeAgo } from "../../text/dates";
import { POSTS } from "../../text/forums";
import Card from "../ui/Card";
import { Row, Stack } from "../ui/Stack";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

/** A topic or a reply of `usePostsOf`. Either opens its topic. */
export default function PostCard({ post }) {
  if (!post.topicId) return <TopicCard topic={post} namesForum />;

  return (
    <UnlessBlocked post={post}>
      <Card to={["TopicDetail", { id: post.topicId, yanit: post.id }]} style={{ gap: 8 }}>
        <Row wraps isSpread>
          <Row gap={6}>
            <Tag tone="muted" icon="arrow-undo-outline" label={POSTS.reply} />
            {post.status === "hidden" && <Tag tone="warning" icon="eye-off-outline" label={POSTS.hidden} />}
          </Row>
          <Text variant="caption" tone="muted">
            {timeAgo(post.createdAt)}
          </Text>
        </Row>
        <Stack gap={2}>
          <Text weight="semibold">{POSTS.title(post.topicTitle)}</Text>
          <Text variant="small" tone="muted" numberOfLines={3}>
            {post.body}
          </Text>
        </Stack>
      </Card>
    </UnlessBlocked>
  );
}
