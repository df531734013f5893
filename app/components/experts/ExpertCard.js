import { distanceKm } from "@tarim-agi/rules/distance";
import { placeName } from "@tarim-agi/rules/places";

import { PLACES } from "../../text/places";
import { GAP } from "../../theme/metrics";
import Avatar from "../people/Avatar";
import BadgeButton from "../people/BadgeButton";
import Icon from "../ui/Icon";
import Panel from "../ui/Panel";
import { HStack, VStack } from "../ui/Stacks";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Who offers a service: a link to their page, and their badge, which explains itself. */
export default function ExpertCard({ expert, from }) {
  const distance = from && PLACES.distance(distanceKm(from, expert));
  return (
    <Panel>
      <Touchable to={["BusinessPage", { id: expert.id }]}>
        <HStack gap={GAP}>
          <Avatar person={expert} />
          <VStack gap={2} fills>
            <Text weight="semibold">{expert.displayName}</Text>
            <Text variant="small" tone="muted">
              {[placeName(expert), distance].filter(Boolean).join(" · ")}
            </Text>
          </VStack>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </HStack>
      </Touchable>
      <BadgeButton person={expert} showsProfession />
    </Panel>
  );
}
