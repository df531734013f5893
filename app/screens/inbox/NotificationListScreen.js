import { useEffect } from "react";

import NotificationRow from "#/components/inbox/NotificationRow";
import PermissionNotice from "#/components/inbox/PermissionNotice";
import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import { HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useLatestNotifications, useMarkAllRead, useNotifications } from "#/hooks/useInbox";
import { INBOX } from "#/text/inbox";
import { INBOX_TITLES } from "#/text/inboxTitles";

import { openNotification } from "./openNotification";

function UnreadLine({ count }) {
  const markAll = useMarkAllRead();
  return (
    <HStack wraps isSpread>
      <Text variant="small" tone="muted">
        {INBOX.unreadCount(count)}
      </Text>
      <Button
        isSmall
        kind="plain"
        icon="checkmark-done"
        label={INBOX.markAll}
        isBusy={markAll.isPending}
        onPress={() => markAll.mutate()}
      />
    </HStack>
  );
}

export default function NotificationListScreen({ navigation, route }) {
  const list = useNotifications();
  const latest = useLatestNotifications();
  const unreadCount = latest.data?.unreadCount ?? 0;

  // A browser's notification names itself in the address that it opens.
  const tapped = list.items?.find(({ id }) => id === route.params?.ac);
  useEffect(() => {
    if (!tapped) return;
    navigation.setParams({ ac: undefined });
    openNotification(navigation, tapped);
  }, [navigation, tapped]);

  const toForum = { label: INBOX.toForum, onPress: () => navigation.popTo("Home", { screen: "ForumList" }) };

  return (
    <Screen>
      <TopBar title={INBOX_TITLES.inbox}>
        <IconButton icon="settings-outline" label={INBOX_TITLES.settings} to={["NotificationSettings"]} />
      </TopBar>
      <PagedList
        list={list}
        header={
          <>
            <PermissionNotice onlyToAsk style={unreadCount === 0 && { marginBottom: 8 }} />
            {unreadCount > 0 && <UnreadLine count={unreadCount} />}
          </>
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(navigation, notification)}
          />
        )}
        empty={<StateMessage icon="notifications-outline" {...INBOX.empty} action={toForum} />}
        onRefresh={latest.refetch}
      />
    </Screen>
  );
}
