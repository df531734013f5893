import { StyleSheet, View } from "react-native";

import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import { useLayout } from "#/hooks/useLayout";
import { useOwnProfile } from "#/stores/session";
import { FORUMS } from "#/text/forums";

const CATEGORY_ICONS = {
  201: "sunny-outline",
  202: "leaf-outline",
  203: "nutrition-outline",
  204: "thermometer-outline",
  205: "basket-outline",
  206: "paw-outline",
  207: "egg-outline",
  208: "flower-outline",
  209: "bug-outline",
  210: "layers-outline",
  211: "water-outline",
  212: "construct-outline",
  213: "trending-up-outline",
  214: "rose-outline",
};

/** Links to forums, in two columns where there is room. */
export default function ForumRows({ forums }) {
  const { isWide } = useLayout();
  const ownProvinceId = useOwnProfile()?.provinceId;

  return (
    <RowGroup style={isWide && styles.columns}>
      {forums.map(({ id, name, categoryId }) => (
        <View key={id} style={isWide && styles.half}>
          <ActionRow
            icon={CATEGORY_ICONS[categoryId] ?? (id === ownProvinceId ? "location" : "location-outline")}
            label={name}
            about={id === ownProvinceId ? FORUMS.ownProvince : undefined}
            to={["TopicList", { id }]}
          />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  half: { width: "47%" },
});
