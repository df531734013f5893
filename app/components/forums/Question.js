import { useNavigation } from "@react-navigation/native";
import { categoryOf } from "@tarim-agi/rules/categories";
import { RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import PhotoPager from "#/components/photos/PhotoPager";
import SanctionReason from "#/components/trust/SanctionReason";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useRemoveTopic } from "#/hooks/useForums";
import { useGoBack } from "#/hooks/useNavigationActions";
import { POSTS, TOPIC } from "#/text/forums";

import Byline from "./Byline";
import PostMenu from "./PostMenu";
import TopicBody from "./TopicBody";
import UnlessBlocked from "./UnlessBlocked";

/** The post that opens a topic. */
export default function Question({ topic }) {
  const navigation = useNavigation();
  const remove = useRemoveTopic(useGoBack());
  if (topic.withdrawn) return <Notice tone="muted" icon="trash-outline" {...TOPIC.withdrawn} />;

  return (
    <UnlessBlocked post={topic}>
      <Panel>
        {topic.status === "hidden" && <SanctionReason post={topic} />}
        {topic.forumId !== topic.categoryId && <Tag tone="muted" label={categoryOf(topic.categoryId).name} />}
        <Text variant="headline" heading={2} selectable>
          {POSTS.title(topic.title)}
        </Text>
        <Byline post={topic}>
          <PostMenu
            type="topic"
            post={topic}
            label={TOPIC.options}
            onEdit={() => navigation.push("TopicEditor", { duzenle: topic.id })}
            onRemove={remove}
          />
        </Byline>
        {topic.erased ? <Text tone="muted">{POSTS.erased}</Text> : <TopicBody blocks={topic.blocks} />}
        {topic.photos.length > 0 && (
          <PhotoPager key={topic.photos.join()} urls={topic.photos} style={styles.photos} />
        )}
      </Panel>
    </UnlessBlocked>
  );
}

const styles = StyleSheet.create({
  photos: { width: "100%", aspectRatio: 4 / 3, maxHeight: 380, borderRadius: RADIUS.card },
});
