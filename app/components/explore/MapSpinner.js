import { ActivityIndicator } from "react-native";

import { COMMON } from "../../text/common";
import { useColors } from "../../theme/ThemeProvider";
import { FLEX } from "../ui/Stacks";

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
