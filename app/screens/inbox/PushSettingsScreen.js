import { NOTIFICATION_KINDS } from "@tarim-agi/rules/notifications";
import { canOfferServices, canPublishAds } from "@tarim-agi/rules/permissions";
import { Platform } from "react-native";

import PermissionNotice from "#/components/inbox/PermissionNotice";
import PushToggle from "#/components/inbox/PushToggle";
import { RowGroup } from "#/components/ui/ActionRow";
import Chapter from "#/components/ui/Chapter";
import Notice from "#/components/ui/Notice";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import TopBar from "#/components/ui/TopBar";
import { useLiveEvent } from "#/hooks/useLive";
import { refreshOwnProfile, useFreshOwnProfile } from "#/hooks/useProfile";
import { PUSH } from "#/text/inbox";
import { INBOX_TITLES } from "#/text/inboxTitles";

const ONLY_FOR = { verification_result: canOfferServices, ad_expiring: canPublishAds };

export default function PushSettingsScreen() {
  const profile = useFreshOwnProfile();
  useLiveEvent("pushes:changed", refreshOwnProfile);
  const kinds = NOTIFICATION_KINDS.filter((kind) => ONLY_FOR[kind]?.(profile) ?? true);
  const { title, phone, web } = PUSH.whenClosed;

  return (
    <Screen>
      <TopBar size="form" title={INBOX_TITLES.settings} />
      <ScrollBody size="form">
        <PermissionNotice />
        <Chapter title={PUSH.kindsTitle} about={PUSH.kindsAbout}>
          <RowGroup>
            {kinds.map((kind) => (
              <PushToggle key={kind} kind={kind} />
            ))}
          </RowGroup>
        </Chapter>
        <Notice tone="muted" title={title} message={Platform.OS === "web" ? web : phone} />
      </ScrollBody>
    </Screen>
  );
}
