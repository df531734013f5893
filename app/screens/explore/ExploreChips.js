import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { useState } from "react";

import { TYPE_ICONS } from "#/components/explore/Pin";
import { askForLocation } from "#/components/places/LocationBanner";
import Chip from "#/components/ui/Chip";
import MenuSheet from "#/components/ui/MenuSheet";
import Strip from "#/components/ui/Strip";
import { EXPLORE } from "#/text/explore";

import { RADII_KM, USUAL_RADIUS_KM } from "./exploreChoices";

function RadiusChip({ radius, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const rows = [...RADII_KM, undefined].map((km) => ({
    label: EXPLORE.radius(km),
    isSelected: km === radius,
    onPress: () => onChange(km),
  }));

  function startNearby() {
    onChange(USUAL_RADIUS_KM);
    askForLocation();
  }

  return (
    <>
      <Chip
        icon="navigate"
        label={radius ? EXPLORE.radius(radius) : EXPLORE.nearMe}
        endIcon={radius && "chevron-down"}
        isSelected={Boolean(radius)}
        onPress={radius ? () => setIsOpen(true) : startNearby}
      />
      {isOpen && <MenuSheet title={EXPLORE.nearMe} rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Always one row, which leaves a small screen to the map. */
export default function ExploreChips({ type, radius, onChange }) {
  return (
    <Strip gap={6}>
      <RadiusChip radius={radius} onChange={(km) => onChange({ radius: km })} />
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
    </Strip>
  );
}
