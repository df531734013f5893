import { Platform, StyleSheet } from "react-native";

import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { openLink } from "#/device/links";

const linkTo = (href) =>
  Platform.OS === "web"
    ? { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer nofollow ugc" } }
    : { role: "link", onPress: () => openLink(href) };

function Span({ text, bold, italic, href }) {
  return (
    <Text
      weight={bold && "semibold"}
      tone={href ? "primary" : "text"}
      style={[italic && styles.italic, italic && bold && styles.boldItalic, href && styles.link]}
      {...(href && linkTo(href))}
    >
      {text}
    </Text>
  );
}

function Paragraph({ spans }) {
  return (
    <Text selectable>
      {spans.map((span, index) => (
        <Span key={index} {...span} />
      ))}
    </Text>
  );
}

function List({ ordered, start = 1, items }) {
  return (
    <VStack role="list" gap={4}>
      {items.map(({ blocks }, index) => (
        <HStack key={index} role="listitem" gap={6} style={styles.item}>
          <Text aria-hidden={!ordered} tone="muted" style={styles.marker}>
            {ordered ? `${start + index}.` : "•"}
          </Text>
          <TopicBody blocks={blocks} gap={4} fills />
        </HStack>
      ))}
    </VStack>
  );
}

/** Draws the `blocks` of a topic. No HTML reaches a reader. */
export default function TopicBody({ blocks, ...stack }) {
  return (
    <VStack gap={8} {...stack}>
      {blocks.map((block, index) => {
        const Block = block.type === "list" ? List : Paragraph;
        return <Block key={index} {...block} />;
      })}
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The app ships no italic Inter, and only browsers slant an upright face themselves.
  italic: {
    fontStyle: "italic",
    ...Platform.select({ ios: { fontFamily: "System" }, android: { fontFamily: "sans-serif" } }),
  },
  boldItalic: { fontWeight: "600" },
  link: { textDecorationLine: "underline" },
  item: { alignItems: "flex-start" },
  marker: { minWidth: 18, textAlign: "right" },
});
