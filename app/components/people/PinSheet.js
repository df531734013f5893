import { RADIUS } from "@tarim-agi/rules/metrics";
import { placeName } from "@tarim-agi/rules/places";
import { useState } from "react";
import { View } from "react-native";

import DrawnMap from "#/components/map/DrawnMap";
import MapControls from "#/components/map/MapControls";
import { cornersAround, viewAround } from "#/components/map/viewport";
import Fact from "#/components/ui/Fact";
import Icon from "#/components/ui/Icon";
import Sheet from "#/components/ui/Sheet";
import { BUSINESS_PAGE as TEXT } from "#/text/businessPage";
import { themedStyles } from "#/theme/ThemeProvider";

const SHOWN_KM = 70;
const PIN_SIZE = 40;

function PinMap({ profile: { lat, lng, displayName }, frame }) {
  const styles = useStyles();
  const [view, setView] = useState(() => viewAround(cornersAround({ lat, lng }, SHOWN_KM), frame));
  const element = (
    <View role="img" aria-label={displayName} style={styles.pin}>
      <Icon name="location" size={PIN_SIZE} tone="primary" />
    </View>
  );
  return (
    <>
      <DrawnMap view={view} frame={frame} markers={[{ key: "pin", lat, lng, element }]} onMove={setView} />
      <MapControls view={view} frame={frame} onMove={setView} />
    </>
  );
}

/** A business page's pin on the map, and how exact it is. */
export default function PinSheet({ profile, onClose }) {
  const styles = useStyles();
  const [frame, setFrame] = useState(null);
  const measure = ({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height });

  return (
    <Sheet title={placeName(profile)} onClose={onClose}>
      <View onLayout={measure} style={styles.frame}>
        {frame && <PinMap profile={profile} frame={frame} />}
      </View>
      {profile.showExactLocation ? (
        <Fact icon="location" label={TEXT.exactPlace} value={TEXT.coordinates(profile)} />
      ) : (
        <Fact icon="location-outline" label={TEXT.roughPlace} value={TEXT.roughPin} />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { height: 300, overflow: "hidden", borderRadius: RADIUS.field, backgroundColor: colors.sea },
  // Its tip, not its middle, stands on the point.
  pin: { marginBottom: PIN_SIZE },
}));
