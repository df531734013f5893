import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useLayout } from "#/hooks/useLayout";
import { COMMON } from "#/text/common";

import IconButton from "./IconButton";
import { HStack } from "./Stacks";

/** Chips or cards in a row that scrolls from edge to edge. Wide screens get arrows, for the mouse. */
export default function Strip({ gap, style, children }) {
  const { gutter, isWide } = useLayout();
  const scroller = useRef(null);
  const [extent, setExtent] = useState({ offset: 0, frame: 0, content: 0 });
  const note = (changes) => isWide && setExtent((known) => ({ ...known, ...changes }));
  const { offset, frame, content } = extent;
  const slide = (direction) => scroller.current.scrollTo({ x: offset + direction * frame * 0.7 });

  return (
    <View style={[styles.strip, { marginHorizontal: -gutter }]}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => note({ frame: nativeEvent.layout.width })}
        onContentSizeChange={(width) => note({ content: width })}
      >
        <HStack gap={gap} style={[{ paddingHorizontal: gutter }, style]}>
          {children}
        </HStack>
      </ScrollView>
      {isWide && offset > 1 && (
        <IconButton
          icon="chevron-back"
          label={COMMON.slideBack}
          onPress={() => slide(-1)}
          style={[styles.arrow, { left: 8 }]}
        />
      )}
      {isWide && frame > 0 && offset + frame < content - 1 && (
        <IconButton
          icon="chevron-forward"
          label={COMMON.slideOn}
          onPress={() => slide(1)}
          style={[styles.arrow, { right: 8 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: "center" },
  arrow: { position: "absolute" },
});
