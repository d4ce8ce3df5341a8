import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const DURATION_MS = 300;
const RISE_DISTANCE = 12;

/** Fades and raises its children once, except under reduced motion. */
export function EntryAnimation({ style, ...viewProps }: ViewProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
