import { forumOf } from "@tarim-agi/rules/forums";
import { GAP } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import Panel from "#/components/ui/Panel";
import { Bone } from "#/components/ui/Skeleton";
import { VStack } from "#/components/ui/Stacks";
import Strip from "#/components/ui/Strip";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useTopicList } from "#/hooks/useForums";
import { useLayout } from "#/hooks/useLayout";
import { FORUMS, POSTS } from "#/text/forums";

const SHOWN = 8;
const CARD = { width: 250, height: 116 };

/** The topics last written in, across all forums, in a strip. */
export default function LatestTopics() {
  const { fontScale, contentWidth } = useLayout();
  const { items, isLoading } = useTopicList({});
  const topics = items?.filter(({ erased, authorBlocked }) => !erased && !authorBlocked).slice(0, SHOWN);
  if (!isLoading && !topics?.length) return null;

  const width = Math.min(CARD.width * fontScale, contentWidth - GAP);
  return (
    <VStack gap={4}>
      <Text weight="bold" heading={2}>
        {FORUMS.latest}
      </Text>
      <Strip gap={GAP} style={styles.strip}>
        {isLoading && <Bone width={width} height={CARD.height} />}
        {topics?.map((topic) => (
          <Panel key={topic.id} to={["TopicDetail", { id: topic.id }]} style={[styles.card, { width }]}>
            <Tag label={forumOf(topic.forumId).name} />
            <Text variant="small" weight="semibold" numberOfLines={2} style={styles.title}>
              {topic.title}
            </Text>
            <Text variant="caption" tone="muted">
              {POSTS.activity(topic)}
            </Text>
          </Panel>
        ))}
      </Strip>
    </VStack>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: "stretch", paddingVertical: 4 },
  card: { minHeight: CARD.height, gap: 6, padding: GAP },
  title: { flexGrow: 1 },
});
