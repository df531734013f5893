import { View } from "react-native";

import { KIND_ICONS } from "./kindIcons";
import { timeAgo } from "../../text/dates";
import { INBOX } from "../../text/inbox";
import { GAP } from "../../theme/metrics";
import { themedStyles } from "../../theme/ThemeProvider";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import { Row, Stack } from "../ui/Stack";
import Text from "../ui/Text";

export default function NotificationRow({ notification: { kind, title, body, read, createdAt }, onPress }) {
  const styles = useStyles();
  return (
    <Card isFlush onPress={onPress} style={styles.card}>
      <View style={[styles.edge, !read && styles.unreadEdge]} />
      <Row gap={GAP} fills style={styles.content}>
        <IconTile icon={KIND_ICONS[kind]} tone={read ? "muted" : "primary"} size={42} />
        <Stack gap={2} fills>
          <Text weight={read ? "regular" : "semibold"}>{title}</Text>
          {body && (
            <Text variant="small" tone="muted">
              {body}
            </Text>
          )}
          <Row wraps isSpread style={styles.facts}>
            <Text variant="caption" tone="muted">
              {timeAgo(createdAt)}
            </Text>
            {!read && (
              <Text variant="caption" weight="semibold" tone="primary">
                {INBOX.unread}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: "row" },
  edge: { width: 4 },
  unreadEdge: { backgroundColor: colors.primary },
  content: { alignItems: "flex-start", padding: 14, paddingLeft: 10 },
  facts: { marginTop: 2 },
}));
