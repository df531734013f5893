import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { hasBusinessPage } from "@tarim-agi/rules/permissions";
import { placeName } from "@tarim-agi/rules/places";
import { useState } from "react";

import HoursPanel from "#/components/experts/HoursPanel";
import ContactButtons from "#/components/people/ContactButtons";
import FollowButton from "#/components/people/FollowButton";
import PinSheet from "#/components/people/PinSheet";
import BlockButton from "#/components/trust/BlockButton";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import Icon from "#/components/ui/Icon";
import Notice from "#/components/ui/Notice";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { openLink } from "#/device/links";
import { useLayout } from "#/hooks/useLayout";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { BUSINESS_PAGE as TEXT } from "#/text/businessPage";
import { distanceText } from "#/text/places";

const siteName = (website) => website.replace(/^https?:\/\/(www\.)?|\/$/g, "");

function Approaches({ profile, reload }) {
  const { isWide } = useLayout();
  const share = isWide ? FLEX.share : undefined;
  const Group = isWide ? HStack : VStack;

  return (
    <Group gap={8}>
      {profile.hasPhone && (
        <HStack style={isWide && { flex: 2 }}>
          <ContactButtons
            person={profile}
            message={TEXT.whatsAppMessage}
            reload={async () => (await reload()).data}
          />
        </HStack>
      )}
      {profile.isBlocked ? (
        <Notice tone="muted" icon="ban-outline" message={TEXT.blocked} style={share} />
      ) : (
        <FollowButton profileId={profile.id} isSmall={!isWide} style={share} />
      )}
    </Group>
  );
}

function PlaceRow({ profile, isOwn }) {
  const { point } = useViewerPoint();
  const [isMapOpen, setIsMapOpen] = useState(false);
  if (!hasBusinessPage(profile)) return <ActionRow icon="location-outline" label={placeName(profile)} />;

  const distance = point && !isOwn && distanceText(point, profile);
  return (
    <>
      <ActionRow
        icon={profile.showExactLocation ? "location" : "location-outline"}
        label={placeName(profile)}
        about={[profile.showExactLocation ? TEXT.exactPlace : TEXT.roughPlace, distance]
          .filter(Boolean)
          .join(" · ")}
        opens
        onPress={() => setIsMapOpen(true)}
      />
      {isMapOpen && <PinSheet profile={profile} onClose={() => setIsMapOpen(false)} />}
    </>
  );
}

/** How to reach a person, and what their page says about them. What they left empty is absent. */
export default function BusinessDetails({ profile, reload }) {
  const { description, website, createdAt, hiddenCauses } = profile;
  const isOwn = useOwnProfile()?.id === profile.id;

  return (
    <>
      {hiddenCauses.length > 0 && <Notice tone="warning" icon="eye-off-outline" message={TEXT.hidden} />}
      {isOwn ? (
        <Button kind="soft" icon="create-outline" label={ACCOUNT.editProfile} to={["ProfileEditor"]} />
      ) : (
        <Approaches profile={profile} reload={reload} />
      )}
      {description && (
        <Text tone="muted" selectable>
          {description}
        </Text>
      )}
      <HoursPanel expert={profile} />
      <RowGroup>
        <PlaceRow profile={profile} isOwn={isOwn} />
        {website && (
          <ActionRow
            icon="globe-outline"
            label={siteName(website)}
            about={TEXT.website}
            end={<Icon name="open-outline" size={18} tone="muted" />}
            onPress={() => openLink(website)}
          />
        )}
      </RowGroup>
      <HStack wraps isSpread style={{ marginTop: -8, marginBottom: -12, minHeight: TOUCH_TARGET }}>
        <Text variant="caption" tone="muted">
          {TEXT.joined(createdAt)}
        </Text>
        <BlockButton person={profile} kind="plain" />
      </HStack>
    </>
  );
}
