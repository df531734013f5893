import { GAP, GUTTER, RADIUS, RAIL_WIDTH, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { useEffect, useId } from "react";
import { AccessibilityInfo, View } from "react-native";
import { create } from "zustand";

import { useLayout } from "#/hooks/useLayout";
import { useBottomTaken } from "#/hooks/useToastClearance";
import { useWindowInsets } from "#/hooks/useWindowInsets";
import { useMessages } from "#/stores/messages";
import { themedStyles } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { Entrance } from "./motion";
import { FLEX } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

const SHOWN_MS = { note: 4000, needsReading: 9000 };

const dismiss = () => useMessages.setState({ toast: null });

function Toast({ toast }) {
  const styles = useStyles();
  const { title, message, action, isProblem, icon = isProblem ? "alert-circle" : "checkmark-circle" } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join("\n"));
    const timer = setTimeout(
      dismiss,
      toast.action || toast.isProblem ? SHOWN_MS.needsReading : SHOWN_MS.note,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    dismiss();
    action.onPress();
  }

  return (
    <Entrance rises style={styles.toast}>
      <Icon name={icon} tone="page" />
      <Text variant="small" tone="page" style={FLEX.shrink}>
        {title && <Text variant="small" weight="bold" tone="page">{`${title}\n`}</Text>}
        {message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="small" weight="bold" tone="page">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Entrance>
  );
}

const useAreas = create(() => ({ ids: [] }));

/**
 * Shows the toast, just above whatever is pinned to the bottom. An overlay covers the app's own area,
 * so each has one, at the top where its controls are not. The topmost serves.
 */
export default function ToastArea({ isOnOverlay }) {
  const styles = useStyles();
  const id = useId();
  const isTopmost = useAreas(({ ids }) => ids.at(-1) === id);
  const toast = useMessages((messages) => messages.toast);
  const insets = useWindowInsets();
  const bottom = Math.max(insets.bottom, useBottomTaken()) + GAP;
  // Centred on the screen, which on a wide window begins after the rail.
  const left = useLayout().isWide ? RAIL_WIDTH + GUTTER : GUTTER;

  useEffect(() => {
    useAreas.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useAreas.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  return (
    <View
      role="status"
      style={[styles.toastArea, isOnOverlay ? { top: insets.top + GAP } : { bottom, left }]}
    >
      {toast && isTopmost && <Toast toast={toast} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toastArea: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 14,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
    boxShadow: colors.liftedShadow,
    pointerEvents: "box-none",
  },
  action: { minHeight: TOUCH_TARGET, justifyContent: "center", marginVertical: -12, paddingHorizontal: 8 },
}));
