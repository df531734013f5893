import { canOfferServices } from "@tarim-agi/rules/permissions";
import { professionOf } from "@tarim-agi/rules/serviceWording";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { StyleSheet } from "react-native";

import Avatar from "#/components/people/Avatar";
import BadgeButton from "#/components/people/BadgeButton";
import ReportButton from "#/components/trust/ReportButton";
import GreenHeader from "#/components/ui/GreenHeader";
import IconButton from "#/components/ui/IconButton";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useShare } from "#/hooks/useShare";
import { COMMON } from "#/text/common";
import { useIsCramped } from "#/theme/ThemeProvider";

export default function BusinessHeader({ profile }) {
  const { id, displayName, type, profession, verifiedProfession, hiddenCauses } = profile;
  const share = useShare();
  // What the owner calls themselves stays apart from what a moderator approved.
  const ownWords = profession && profession !== verifiedProfession && professionOf({ profession });
  // The badge already says that they are an expert.
  const typeName = !(profile.verified && canOfferServices(profile)) && TYPE_NAMES[type];
  const standing = [typeName, ownWords].filter(Boolean);

  const bar = (
    <TopBar>
      {hiddenCauses.length === 0 && (
        <IconButton
          icon="share-social-outline"
          label={COMMON.share}
          onPress={() => share({ text: displayName, path: `/profil/${id}` })}
        />
      )}
      <ReportButton targetType="profile" targetId={id} ownerId={id} />
    </TopBar>
  );

  return (
    <GreenHeader bar={bar}>
      <VStack gap={8} style={[styles.identity, useIsCramped() && styles.belowBar]}>
        <Avatar person={profile} size={88} isOnHeader />
        <VStack gap={0} style={styles.names}>
          <Text variant="headline" tone="onHeader" heading={1} isCentred>
            {displayName}
          </Text>
          {standing.length > 0 && (
            <Text variant="small" tone="onHeader" isCentred>
              {standing.join(" · ")}
            </Text>
          )}
        </VStack>
        <BadgeButton person={profile} showsProfession style={styles.badge} />
      </VStack>
    </GreenHeader>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center" },
  belowBar: { marginTop: 32 },
  names: { alignSelf: "stretch" },
  badge: { alignSelf: "center" },
});
