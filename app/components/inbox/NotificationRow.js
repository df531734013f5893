import { timeAgo } from "@tarim-agi/rules/dates";
import { GAP } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import IconTile from "#/components/ui/IconTile";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { INBOX } from "#/text/inbox";
import { themedStyles } from "#/theme/ThemeProvider";

import { KIND_ICONS } from "./kindIcons";

export default function NotificationRow({ notification: { kind, title, body, read, createdAt }, onPress }) {
  const styles = useStyles();
  return (
    <Panel isFlush onPress={onPress} style={styles.card}>
      <View style={[styles.edge, !read && styles.unreadEdge]} />
      <HStack gap={GAP} fills style={styles.content}>
        <IconTile icon={KIND_ICONS[kind]} tone={read ? "muted" : "primary"} size={42} />
        <VStack gap={2} fills>
          <Text weight={read ? "regular" : "semibold"}>{title}</Text>
          {body && (
            <Text variant="small" tone="muted">
              {body}
            </Text>
          )}
          <HStack wraps isSpread style={styles.facts}>
            <Text variant="caption" tone="muted">
              {timeAgo(createdAt)}
            </Text>
            {!read && (
              <Text variant="caption" weight="semibold" tone="primary">
                {INBOX.unread}
              </Text>
            )}
          </HStack>
        </VStack>
      </HStack>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: "row" },
  edge: { width: 4 },
  unreadEdge: { backgroundColor: colors.primary },
  content: { alignItems: "flex-start", padding: 14, paddingLeft: 10 },
  facts: { marginTop: 2 },
}));
