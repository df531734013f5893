import { canOfferServices, canPublishAds, isModerator } from "@tarim-agi/rules/permissions";
import { useState } from "react";

import OffSaleNotice from "#/components/ads/OffSaleNotice";
import ModerationRow from "#/components/moderation/ModerationRow";
import ExactLocationRow from "#/components/people/ExactLocationRow";
import ProfileStanding from "#/components/trust/ProfileStanding";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import Figures from "#/components/ui/Figures";
import Panel from "#/components/ui/Panel";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import Text from "#/components/ui/Text";
import ExpertRows from "#/components/verification/ExpertRows";
import ExpertStanding from "#/components/verification/ExpertStanding";
import { useOwnAdCounts } from "#/hooks/useOwnAds";
import { useFreshOwnProfile, useProfile } from "#/hooks/useProfile";
import { isLeaving } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { ADS } from "#/text/ads";
import { OWN_ADS } from "#/text/ownAds";
import { SAVED_SEARCHES } from "#/text/savedSearches";
import { WELCOME } from "#/text/welcome";

import AccountHeader from "./AccountHeader";
import InterestsSheet from "./InterestsSheet";
import SettingsRows from "./SettingsRows";

function OwnFigures({ profile }) {
  const { id } = profile;
  const page = useProfile(id).data;
  const { ads, services, posts, followers, following } = ACCOUNT.figures;
  const work = (canPublishAds(profile) && { label: ads, value: page?.adCount, to: ["OwnAds"] }) ||
    (canOfferServices(profile) && { label: services, value: page?.serviceCount, to: ["OwnServices"] }) || {
      label: posts,
      value: page?.postCount,
      to: ["BusinessPage", { id }],
    };

  return (
    <Figures
      figures={[
        work,
        { label: followers, value: page?.followerCount, to: ["Followers", { id }] },
        { label: following, value: page?.followingCount, to: ["Following", { id }] },
      ]}
    />
  );
}

function OwnThings({ profile }) {
  const [isChoosingInterests, setIsChoosingInterests] = useState(false);
  // Someone who is a farmer no longer may still have ads to look at or delete.
  const hasAds = Object.values(useOwnAdCounts().data ?? {}).some(Boolean);

  return (
    <RowGroup>
      {(canPublishAds(profile) || hasAds) && (
        <ActionRow icon="pricetags-outline" label={OWN_ADS.title} to={["OwnAds"]} />
      )}
      <ExpertRows />
      <ActionRow
        icon="id-card-outline"
        label={ACCOUNT.publicPage}
        to={["BusinessPage", { id: profile.id }]}
      />
      <ExactLocationRow />
      <ActionRow icon="heart-outline" label={ADS.favourites.title} to={["Favourites"]} />
      <ActionRow icon="bookmark-outline" label={SAVED_SEARCHES.title} to={["SavedSearches"]} />
      <ActionRow
        icon="leaf-outline"
        label={ACCOUNT.interests}
        value={profile.interests.length}
        opens
        onPress={() => setIsChoosingInterests(true)}
      />
      {isChoosingInterests && <InterestsSheet onClose={() => setIsChoosingInterests(false)} />}
    </RowGroup>
  );
}

export default function AccountScreen() {
  const profile = useFreshOwnProfile();

  return (
    <Screen hasGreenHeader>
      <ScrollBody header={<AccountHeader profile={profile} />}>
        {profile?.type && !isLeaving({ profile }) ? (
          <>
            <OwnFigures profile={profile} />
            <ProfileStanding profile={profile} />
            {canPublishAds(profile) && <OffSaleNotice />}
            <ExpertStanding />
            {isModerator(profile) && <ModerationRow />}
            <OwnThings profile={profile} />
          </>
        ) : (
          <Panel>
            <Text tone="muted">{WELCOME.gate.message}</Text>
            <Button label={WELCOME.gate.action} to={["Welcome"]} />
          </Panel>
        )}
        <SettingsRows profile={profile} />
      </ScrollBody>
    </Screen>
  );
}
