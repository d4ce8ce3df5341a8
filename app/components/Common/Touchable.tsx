import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "../../contexts/AppContext";
import type { HapticPattern } from "../../types/deviceServices";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  haptic?: HapticPattern;
  onPress(): void;
}

/** The base of every tappable control: a button role, press feedback and an optional haptic. */
export function Touchable({ style, haptic, onPress, ...pressableProps }: TouchableProps) {
  const { hapticFeedback } = useServices();
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;

  function handlePress() {
    if (haptic) hapticFeedback.playPattern(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
});
