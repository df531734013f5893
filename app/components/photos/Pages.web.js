import { useLayoutEffect, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import IconButton from "#/components/ui/IconButton";
import { FLEX } from "#/components/ui/Stacks";
import { PHOTOS } from "#/text/photos";

const KEY_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** react-native-pager-view has no web version. This one adds arrows and keys for those who cannot swipe. */
export default function Pages({ index, onChange, children }) {
  const scroller = useRef(null);
  const indexInView = () => Math.round(scroller.current.scrollLeft / scroller.current.clientWidth);
  const turn = (step) => onChange((index + step + children.length) % children.length);

  useLayoutEffect(() => {
    if (indexInView() !== index)
      scroller.current.scrollTo({ x: index * scroller.current.clientWidth, animated: false });
  }, [index]);

  function onKeyDown(event) {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    turn(KEY_STEPS[event.key]);
  }

  return (
    <View style={FLEX.share} onKeyDown={onKeyDown}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={() => scroller.current && onChange(indexInView())}
        style={styles.scroller}
        contentContainerStyle={styles.track}
      >
        {children.map((page) => (
          <View key={page.key} style={styles.page}>
            {page}
          </View>
        ))}
      </ScrollView>
      {children.length > 1 && (
        <>
          <IconButton
            icon="chevron-back"
            label={PHOTOS.previous}
            onPress={() => turn(-1)}
            style={[styles.arrow, styles.left]}
          />
          <IconButton
            icon="chevron-forward"
            label={PHOTOS.next}
            onPress={() => turn(1)}
            style={[styles.arrow, styles.right]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { scrollSnapType: "x mandatory" },
  track: { width: "100%" },
  page: { width: "100%", scrollSnapAlign: "start" },
  arrow: { position: "absolute", top: "50%", marginTop: -22, opacity: 0.85 },
  left: { left: 16 },
  right: { right: 16 },
});
