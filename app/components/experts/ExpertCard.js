import { placeName } from "@tarim-agi/rules/places";

import Avatar from "#/components/people/Avatar";
import BadgeButton from "#/components/people/BadgeButton";
import PersonLink from "#/components/people/PersonLink";
import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { distanceText } from "#/text/places";
import { GAP } from "#/theme/metrics";

/** Who offers a service: a link to their page, and their badge, which explains itself. */
export default function ExpertCard({ expert, from }) {
  const distance = from && distanceText(from, expert);
  return (
    <Panel>
      <PersonLink person={expert}>
        <HStack gap={GAP}>
          <Avatar person={expert} />
          <VStack gap={2} fills>
            <Text weight="semibold">{expert.displayName}</Text>
            <Text variant="small" tone="muted">
              {[placeName(expert), distance].filter(Boolean).join(" · ")}
            </Text>
          </VStack>
          {!expert.isHidden && <Icon name="chevron-forward" size={18} tone="muted" />}
        </HStack>
      </PersonLink>
      <BadgeButton person={expert} showsProfession />
    </Panel>
  );
}
