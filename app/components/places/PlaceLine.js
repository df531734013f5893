import { placeName } from "@tarim-agi/rules/places";

import Icon from "../ui/Icon";
import { FLEX, HStack } from "../ui/Stacks";
import Text from "../ui/Text";

/** "Konya / Karatay" behind a pin, for anything with a `provinceId` and a `districtId`. */
export default function PlaceLine({ place }) {
  return (
    <HStack gap={3} style={FLEX.shrink}>
      <Icon name="location-outline" size={13} tone="muted" />
      <Text variant="caption" tone="muted" style={FLEX.shrink}>
        {placeName(place)}
      </Text>
    </HStack>
  );
}
