import { timeAgo } from "@tarim-agi/rules/dates";
import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { professionOf } from "@tarim-agi/rules/serviceWording";
import { StyleSheet } from "react-native";

import Avatar from "#/components/people/Avatar";
import VerifiedTag from "#/components/people/VerifiedTag";
import Decoration from "#/components/ui/Decoration";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { POSTS } from "#/text/forums";

/** Who wrote a post and when, as a link to their page. Its children are the post's buttons. */
export default function Byline({ post, isByAsker, children }) {
  const { author } = post;
  const Person = author ? Touchable : HStack;
  const standing = isByAsker ? POSTS.asker : author && professionOf(author);

  return (
    <HStack gap={0} style={styles.byline}>
      <Person {...(author && { to: ["BusinessPage", { id: author.id }] })} style={styles.person}>
        <Decoration>
          <Avatar person={author} size={40} />
        </Decoration>
        <VStack gap={2} fills>
          <HStack wraps gap={6} style={styles.name}>
            <Text variant="small" weight="semibold" tone={author ? "text" : "muted"} style={styles.fits}>
              {POSTS.author(post)}
            </Text>
            {author && <VerifiedTag person={author} />}
          </HStack>
          <Text variant="caption" tone="muted">
            {[standing, timeAgo(post.createdAt), post.editedAt && POSTS.edited].filter(Boolean).join(" · ")}
          </Text>
        </VStack>
      </Person>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  byline: { alignItems: "flex-start", marginRight: -8 },
  person: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    borderRadius: RADIUS.card,
  },
  name: { rowGap: 2 },
  fits: { maxWidth: "100%" },
});
