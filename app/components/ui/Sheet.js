import { NavigationContext } from "@react-navigation/native";
import { GAP, GUTTER, RADIUS } from "@tarim-agi/rules/metrics";
import { use, useEffect } from "react";
import { ScrollView, View } from "react-native";

import { useLayout } from "#/hooks/useLayout";
import { useWindowInsets } from "#/hooks/useWindowInsets";
import { COMMON } from "#/text/common";
import { themedStyles } from "#/theme/ThemeProvider";

import IconButton from "./IconButton";
import { Entrance } from "./motion";
import Overlay from "./Overlay";
import { RevealContext } from "./Screen";
import { FLEX, HStack } from "./Stacks";
import Text from "./Text";

/**
 * A bottom sheet, open for as long as it is rendered; on wide screens, or with `isDialog`, a dialog.
 * It closes on Escape, on Back, on a tap outside, and when its screen is left.
 */
export default function Sheet({ title, onClose, footer, isDialog, isAboutLeaving, children }) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const floats = useLayout().isWide || isDialog;
  const navigation = use(NavigationContext);

  useEffect(() => navigation?.addListener("blur", () => onClose()), [navigation, onClose]);

  return (
    <Overlay label={title} isAboutLeaving={isAboutLeaving} onClose={() => onClose()}>
      <View style={[floats ? styles.centred : styles.docked, { paddingTop: insets.top + GUTTER }]}>
        <Entrance
          aria-hidden
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Entrance rises style={[styles.panel, floats ? styles.dialog : { paddingBottom: insets.bottom }]}>
          <HStack gap={0} style={styles.head}>
            <Text variant="heading" heading={2} style={FLEX.share}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label={COMMON.close}
              kind="bare"
              tone="muted"
              onPress={() => onClose()}
            />
          </HStack>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <RevealContext value={null}>{children}</RevealContext>
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Entrance>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  docked: { flex: 1, justifyContent: "flex-end" },
  centred: { flex: 1, justifyContent: "center", alignItems: "center", padding: GUTTER },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { width: "100%", maxWidth: 480, borderRadius: RADIUS.sheet },
  head: { paddingLeft: 20, paddingRight: isCramped ? 0 : 8, paddingTop: GAP, paddingBottom: 4 },
  content: { gap: GUTTER, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20 },
  footer: { gap: 8, paddingHorizontal: 20, paddingBottom: 20 },
}));
