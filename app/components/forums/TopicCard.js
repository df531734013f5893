import { forumOf } from "@tarim-agi/rules/forums";
import { StyleSheet } from "react-native";

import Avatar from "#/components/people/Avatar";
import VerifiedTag from "#/components/people/VerifiedTag";
import Photo from "#/components/photos/Photo";
import Decoration from "#/components/ui/Decoration";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { POSTS } from "#/text/forums";

import UnlessBlocked from "./UnlessBlocked";

/** A topic in a list. `namesForum` is for lists that span forums. */
export default function TopicCard({ topic, namesForum }) {
  const { id, author, excerpt, photos } = topic;
  const tags = [
    namesForum && { label: forumOf(topic.forumId).name, tone: "muted" },
    topic.solutionReplyId && { label: POSTS.solved, icon: "checkmark-circle" },
    topic.status === "hidden" && { label: POSTS.hidden, icon: "eye-off-outline", tone: "warning" },
  ].filter(Boolean);

  return (
    <UnlessBlocked post={topic}>
      <Panel to={["TopicDetail", { id }]} style={styles.card}>
        {tags.length > 0 && (
          <HStack wraps gap={6}>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </HStack>
        )}
        <HStack gap={12} style={styles.summary}>
          <VStack gap={2} fills>
            <Text weight="semibold">{POSTS.title(topic.title)}</Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {topic.erased ? POSTS.erased : excerpt}
            </Text>
          </VStack>
          {photos.length > 0 && (
            <Decoration>
              <Photo url={photos[0]} style={styles.photo} />
            </Decoration>
          )}
        </HStack>
        <HStack wraps style={styles.facts}>
          <HStack gap={6} style={FLEX.shrink}>
            <Avatar person={author} size={26} />
            <Text variant="caption" weight="semibold" style={FLEX.shrink}>
              {POSTS.author(topic)}
            </Text>
          </HStack>
          {author && <VerifiedTag person={author} />}
          <HStack gap={4} style={[FLEX.shrink, styles.activity]}>
            <Icon name="chatbubble-outline" size={14} tone="muted" />
            <Text variant="caption" tone="muted" style={FLEX.shrink}>
              {POSTS.activity(topic)}
            </Text>
          </HStack>
        </HStack>
      </Panel>
    </UnlessBlocked>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  summary: { alignItems: "flex-start" },
  photo: { width: 64, height: 64, borderRadius: 12 },
  facts: { rowGap: 4 },
  activity: { marginLeft: "auto" },
});
