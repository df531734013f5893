import { GAP } from "@tarim-agi/rules/metrics";
import { placeName } from "@tarim-agi/rules/places";
import { professionOf } from "@tarim-agi/rules/serviceWording";

import Avatar from "#/components/people/Avatar";
import BadgeButton from "#/components/people/BadgeButton";
import PersonLink from "#/components/people/PersonLink";
import Decoration from "#/components/ui/Decoration";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { distanceText } from "#/text/places";

import AvailabilityTags from "./AvailabilityTags";

/** Who offers a service: a link to their page, their badge, and whether they take calls now. */
export default function ExpertCard({ expert, from }) {
  const distance = from && distanceText(from, expert);
  return (
    <Panel>
      <PersonLink person={expert}>
        <HStack gap={GAP}>
          <Decoration>
            <Avatar person={expert} />
          </Decoration>
          <VStack gap={2} fills>
            <Text weight="semibold">{expert.displayName}</Text>
            {!expert.verified && (
              <Text variant="small" tone="muted">
                {professionOf(expert)}
              </Text>
            )}
            <Text variant="small" tone="muted">
              {[placeName(expert), distance].filter(Boolean).join(" · ")}
            </Text>
          </VStack>
          {!expert.isHidden && <Icon name="chevron-forward" size={18} tone="muted" />}
        </HStack>
      </PersonLink>
      {(expert.verified || (expert.hasPhone && (expert.onCall || expert.hours))) && (
        <HStack wraps gap={6}>
          <BadgeButton person={expert} showsProfession />
          <AvailabilityTags expert={expert} />
        </HStack>
      )}
    </Panel>
  );
}
