import { VISIT_STATS } from "#/text/visits";

import Icon from "./Icon";
import { HStack } from "./Stacks";
import Text from "./Text";

const ICONS = { views: "eye-outline", contacts: "call-outline", favourites: "heart-outline" };

/** A listing's `stats` on one line, for its owner. */
export default function VisitStats({ stats }) {
  return (
    <HStack wraps style={{ columnGap: 14, rowGap: 2 }}>
      {Object.entries(stats).map(([name, count]) => (
        <HStack key={name} gap={4}>
          <Icon name={ICONS[name]} size={16} tone="muted" />
          <Text variant="small" tone="muted">
            {VISIT_STATS[name](count)}
          </Text>
        </HStack>
      ))}
    </HStack>
  );
}
