import CountBadge from "#/components/ui/CountBadge";
import IconButton from "#/components/ui/IconButton";
import { useUnreadCount } from "#/stores/inbox";
import { INBOX_TITLES } from "#/text/inboxTitles";

/** Opens the inbox, and shows how much of it is unread. */
export default function InboxBell() {
  const unread = useUnreadCount();

  return (
    <IconButton icon="notifications-outline" label={INBOX_TITLES.bell(unread)} to={["Inbox"]}>
      <CountBadge count={unread} />
    </IconButton>
  );
}
