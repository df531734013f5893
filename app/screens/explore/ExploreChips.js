import { TYPE_ICONS } from "#/components/explore/Pin";
import { askForLocation } from "#/components/places/LocationBanner";
import Chip from "#/components/ui/Chip";
import { HStack } from "#/components/ui/Stacks";
import { EXPLORE } from "#/text/explore";
import { TYPE_NAMES } from "#/text/people";

import { RADII_KM, USUAL_RADIUS_KM } from "./exploreChoices";

/** They wrap, so that none that is set is out of sight. */
export default function ExploreChips({ type, radius, onChange }) {
  function toggleNearMe() {
    onChange({ radius: radius ? null : USUAL_RADIUS_KM });
    if (!radius) askForLocation();
  }

  return (
    <HStack wraps gap={6} style={{ rowGap: 0 }}>
      {Object.entries(TYPE_ICONS).map(([name, icon]) => (
        <Chip
          key={name}
          role="checkbox"
          icon={icon}
          label={TYPE_NAMES[name]}
          isSelected={name === type}
          onPress={() => onChange({ type: name === type ? null : name })}
        />
      ))}
      <Chip
        role="checkbox"
        icon="navigate"
        label={EXPLORE.nearMe}
        isSelected={Boolean(radius)}
        onPress={toggleNearMe}
      />
      {radius &&
        RADII_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={EXPLORE.radius(km)}
            isTinted
            isSelected={km === radius}
            onPress={() => onChange({ radius: km })}
          />
        ))}
    </HStack>
  );
}
