import { RefreshControl } from "react-native";

import { useColors } from "#/theme/ThemeProvider";

export default function PullToRefresh(props) {
  const { primary, card } = useColors();
  return <RefreshControl tintColor={primary} colors={[primary]} progressBackgroundColor={card} {...props} />;
}
