import { distanceKm } from "@tarim-agi/rules/distance";
import { placeName } from "@tarim-agi/rules/places";

import { PLACES } from "../../text/places";
import { GAP } from "../../theme/metrics";
import Avatar from "../people/Avatar";
import BadgeButton from "../people/BadgeButton";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { Row, Stack } from "../ui/Stack";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Who offers a service: a link to their page, and their badge, which explains itself. */
export default function ExpertCard({ expert, from }) {
  const distance = from && PLACES.distance(distanceKm(from, expert));
  return (
    <Card>
      <Touchable to={["BusinessPage", { id: expert.id }]}>
        <Row gap={GAP}>
          <Avatar person={expert} />
          <Stack gap={2} fills>
            <Text weight="semibold">{expert.displayName}</Text>
            <Text variant="small" tone="muted">
              {[placeName(expert), distance].filter(Boolean).join(" · ")}
            </Text>
          </Stack>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
      </Touchable>
      <BadgeButton person={expert} showsProfession />
    </Card>
  );
}
