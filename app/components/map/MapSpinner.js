import { ActivityIndicator } from "react-native";

import { FLEX } from "#/components/ui/Stacks";
import { COMMON } from "#/text/common";
import { useColors } from "#/theme/ThemeProvider";

export default function MapSpinner() {
  return (
    <ActivityIndicator
      size="large"
      color={useColors().primary}
      aria-label={COMMON.loading}
      style={FLEX.share}
    />
  );
}
