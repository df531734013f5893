import { Pressable } from "react-native";
import Animated, {
  FadeIn,
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

// Reanimated stills all of this by itself for users who ask for reduced motion.

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { damping: 20, stiffness: 400, mass: 0.5 };

export function SpringPressable({ style, ...props }) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.03 * pressed.get() }] }));
  return (
    <AnimatedPressable
      onPressIn={() => pressed.set(withSpring(1, SPRING))}
      onPressOut={() => pressed.set(withSpring(0, SPRING))}
      style={[style, feedback]}
      {...props}
    />
  );
}

/** Fades its content in; with `rises`, from a little below. */
export function Entrance({ rises, ...props }) {
  return <Animated.View entering={(rises ? FadeInDown : FadeIn).duration(180)} {...props} />;
}
