import { GAP, GUTTER } from "@tarim-agi/rules/metrics";
import { createContext, useCallback, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "#/hooks/useLayout";
import { useToastClearance } from "#/hooks/useToastClearance";
import { themedStyles } from "#/theme/ThemeProvider";

/**
 * The ground of every screen: a `TopBar`, then a `ScrollBody` or a `PagedList`, then maybe a `Footer`.
 * With `hasGreenHeader` the status bar keeps its green when the header has scrolled away.
 */
export default function Screen({ hasGreenHeader, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {children}
      {hasGreenHeader && <View style={[styles.statusBar, { height: top }]} />}
    </View>
  );
}

/** Scrolls a view of the surrounding `ScrollBody` into sight. */
export const RevealContext = createContext(null);

/** Scrolling content, centred at a `size` of `MAX_WIDTH`. `header` spans the full width above it. */
export function ScrollBody({ size = "reading", header, children, style, ...props }) {
  const styles = useStyles();
  const { column } = useLayout(size);
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const content = useRef(null);

  const reveal = useCallback(
    (view) =>
      view.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({ y: Math.max(0, y - 2 * GUTTER) }),
      ),
    [],
  );

  return (
    // A page of text alone has no control by which keys could scroll it.
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false}>
        {header}
        <View style={[column, styles.body, { paddingBottom: bottom + 24 }, style]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </View>
    </ScrollView>
  );
}

/** Actions pinned below the content. */
export function Footer({ size = "form", children }) {
  const styles = useStyles();
  const { column } = useLayout(size);
  return (
    <View
      onLayout={useToastClearance()}
      style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + GAP }]}
    >
      <View style={[column, styles.footerContent]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { position: "absolute", top: 0, width: "100%", backgroundColor: colors.headerGradient[0] },
  body: { gap: GUTTER, paddingTop: 4 },
  footer: { paddingTop: GAP, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: 8 },
}));
