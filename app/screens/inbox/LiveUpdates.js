import { useEffect } from "react";

import { useLiveAccount } from "#/hooks/useLiveAccount";
import { usePushes } from "#/hooks/usePushes";
import { toast, useMessages } from "#/stores/messages";
import { INBOX } from "#/text/inbox";

import { openNotification } from "./openNotification";

const TOAST_ICON = "notifications";

/** Runs beside the screens for as long as there is an account. `route` is the screen on top. */
export default function LiveUpdates({ navigation, route }) {
  const isInInbox = route.name === "Inbox";
  const openInbox = () => navigation.navigate("Inbox");
  const open = (notification) => openNotification(navigation, notification);
  const isInSight = ({ kind, targetId }) => kind === "new_reply" && targetId === route.params?.id;

  function announce(pushes) {
    const news = pushes.filter((push) => !isInSight(push));
    if (news.length === 0 || isInInbox) return;

    const [{ title, body }] = news;
    const opening = (onPress) => ({ icon: TOAST_ICON, action: { label: INBOX.open, onPress } });
    if (news.length > 1) toast(INBOX.several(news.length), opening(openInbox));
    else toast(body || title, { title: body ? title : undefined, ...opening(() => open(news[0])) });
  }

  // The inbox tells the same news, and the toast would cover it.
  useEffect(() => {
    if (isInInbox && useMessages.getState().toast?.icon === TOAST_ICON) useMessages.setState({ toast: null });
  }, [isInInbox]);

  usePushes({ onReceive: announce, onTap: open });
  useLiveAccount();
  return null;
}
