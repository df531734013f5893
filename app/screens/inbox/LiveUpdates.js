import { openNotification } from "./openNotification";
import { markRead } from "../../hooks/useInbox";
import { useLiveAccount, usePushes } from "../../hooks/useLiveAccount";
import { toast } from "../../stores/messages";
import { INBOX } from "../../text/inbox";

/** Runs beside the screens for as long as there is an account. `route` is the screen on top. */
export default function LiveUpdates({ navigation, route }) {
  const openInbox = () => navigation.navigate("Inbox");
  const open = (notification) => openNotification(navigation, notification);
  const isInSight = ({ kind, targetId }) => kind === "new_reply" && targetId === route.params?.id;

  function announce(pushes) {
    pushes.filter(isInSight).forEach(markRead);
    const news = pushes.filter((push) => !isInSight(push));
    if (news.length === 0 || route.name === "Inbox") return;

    const [{ title, body }] = news;
    const [message, onPress] =
      news.length > 1
        ? [INBOX.several(news.length), openInbox]
        : [[title, body].filter(Boolean).join("\n"), () => open(news[0])];
    toast(message, { icon: "notifications", action: { label: INBOX.open, onPress } });
  }

  usePushes({ onReceive: announce, onTap: open });
  useLiveAccount();
  return null;
}
