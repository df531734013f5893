import { RADII_KM, USUAL_RADIUS_KM } from "./exploreChoices";
import { TYPE_ICONS } from "../../components/explore/Pin";
import { askForLocation } from "../../components/places/LocationBanner";
import Chip from "../../components/ui/Chip";
import Strip from "../../components/ui/Strip";
import { useViewerLocation } from "../../stores/viewerLocation";
import { EXPLORE } from "../../text/explore";

export default function ExploreChips({ type, radius, onChange }) {
  function toggleNearMe() {
    onChange({ radius: radius ? null : USUAL_RADIUS_KM });
    // Where it is blocked, the banner names the place used and offers the way back.
    if (!radius && useViewerLocation.getState().problem !== "blocked") askForLocation();
  }

  return (
    <Strip>
      <Chip
        role="checkbox"
        icon={radius ? undefined : "navigate"}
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
      {Object.entries(EXPLORE.types).map(([name, label]) => (
        <Chip
          key={name}
          role="checkbox"
          icon={TYPE_ICONS[name]}
          label={label}
          isSelected={name === type}
          onPress={() => onChange({ type: name === type ? null : name })}
        />
      ))}
    </Strip>
  );
}
