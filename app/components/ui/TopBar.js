import { GAP, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "#/hooks/useLayout";
import { useGoBack } from "#/hooks/useNavigationActions";
import { COMMON } from "#/text/common";
import { useIsCramped } from "#/theme/ThemeProvider";

import IconButton from "./IconButton";
import { FLEX, HStack } from "./Stacks";
import Text from "./Text";

/** A Back button, the title and, as children, actions. A tab's bar has a large title and no Back. */
export default function TopBar({ title, isTab, size = "reading", onBack, style, children }) {
  const { column, isWide } = useLayout(size);
  const paddingTop = useSafeAreaInsets().top + (isWide ? 24 : GAP);
  const goBack = useGoBack();

  return (
    <HStack
      gap={useIsCramped() ? 2 : undefined}
      style={[
        column,
        {
          paddingTop,
          paddingBottom: GAP,
          minHeight: paddingTop + TOUCH_TARGET + GAP,
          pointerEvents: "box-none",
        },
        style,
      ]}
    >
      {!isTab && <IconButton icon="chevron-back" label={COMMON.back} onPress={onBack ?? goBack} />}
      {title ? (
        <Text
          variant={isTab ? "title" : "heading"}
          heading={1}
          style={[FLEX.share, !isTab && { marginLeft: 4 }]}
        >
          {title}
        </Text>
      ) : (
        <View style={[FLEX.share, { pointerEvents: "none" }]} />
      )}
      {children}
    </HStack>
  );
}
