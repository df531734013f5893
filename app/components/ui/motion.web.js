import { Pressable, StyleSheet, View } from "react-native";

// CSS does this on the web, which keeps Reanimated out of the first load.

export function SpringPressable({ style, ...props }) {
  return (
    <Pressable
      style={({ pressed, hovered }) => [
        styles.springy,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

export function Entrance({ rises, style, ...props }) {
  return <View style={[rises ? styles.rise : styles.fade, style]} {...props} />;
}

const entering = (from) => ({
  animationKeyframes: [{ from }],
  animationDuration: "180ms",
  animationTimingFunction: "ease-out",
});

const styles = StyleSheet.create({
  springy: { transitionProperty: "transform", transitionDuration: "120ms" },
  hovered: { filter: "brightness(0.98)" },
  pressed: { transform: "scale(0.97)" },
  fade: entering({ opacity: 0 }),
  rise: entering({ opacity: 0, transform: "translateY(24px)" }),
});
