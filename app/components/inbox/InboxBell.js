import IconButton from "#/components/ui/IconButton";
import Text from "#/components/ui/Text";
import { useUnreadCount } from "#/stores/inbox";
import { INBOX_TITLES } from "#/text/inboxTitles";
import { RADIUS } from "#/theme/metrics";
import { themedStyles } from "#/theme/ThemeProvider";

/** Opens the inbox, and shows how much of it is unread. */
export default function InboxBell() {
  const styles = useStyles();
  const unread = useUnreadCount();

  return (
    <IconButton icon="notifications-outline" label={INBOX_TITLES.bell(unread)} to={["Inbox"]}>
      {unread > 0 && (
        <Text variant="caption" weight="bold" tone="page" isCentred numberOfLines={1} style={styles.count}>
          {unread > 9 ? "9+" : unread}
        </Text>
      )}
    </IconButton>
  );
}

const useStyles = themedStyles((colors) => ({
  count: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: colors.danger,
  },
}));
