import { placeName } from "@tarim-agi/rules/places";

import Icon from "#/components/ui/Icon";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";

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
