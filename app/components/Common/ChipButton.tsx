import { StyleSheet } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import { Chip, type ChipProps } from "./Chip";
import { Touchable } from "./Touchable";

interface ChipButtonProps extends ChipProps {
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleLabel?: string;
  onPress(): void;
}

export function ChipButton({ accessibleLabel, onPress, ...chipProps }: ChipButtonProps) {
  return (
    <Touchable
      aria-label={accessibleLabel ?? chipProps.label}
      haptic="light"
      onPress={onPress}
      style={styles.target}
    >
      <Chip {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGETS.standard,
    minWidth: TOUCH_TARGETS.standard,
    maxWidth: "100%",
    justifyContent: "center",
  },
});
