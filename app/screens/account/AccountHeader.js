import { placeName } from "@tarim-agi/rules/places";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";

import Avatar from "#/components/people/Avatar";
import BadgeButton from "#/components/people/BadgeButton";
import Decoration from "#/components/ui/Decoration";
import GreenHeader from "#/components/ui/GreenHeader";
import IconButton from "#/components/ui/IconButton";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { ACCOUNT } from "#/text/account";

export default function AccountHeader({ profile }) {
  return (
    <GreenHeader>
      <HStack gap={14}>
        <Decoration>
          <Avatar person={profile} size={72} isOnHeader />
        </Decoration>
        <VStack gap={2} fills>
          <Text variant="headline" tone="onHeader" heading={1}>
            {profile?.displayName ?? ACCOUNT.visitor.name}
          </Text>
          <Text variant="small" tone="onHeader">
            {profile?.type ? `${TYPE_NAMES[profile.type]} · ${placeName(profile)}` : ACCOUNT.visitor.about}
          </Text>
          {profile && <BadgeButton person={profile} />}
        </VStack>
        {profile && <IconButton icon="create-outline" label={ACCOUNT.editProfile} to={["ProfileEditor"]} />}
      </HStack>
    </GreenHeader>
  );
}
