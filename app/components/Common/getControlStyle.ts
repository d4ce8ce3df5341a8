import type { ViewStyle } from "react-native";
import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";

/** The frame that text inputs and picker buttons share. */
export function getControlStyle(theme: Theme, state: { isFocused?: boolean; hasError?: boolean } = {}) {
  const restingColor = state.isFocused ? theme.colors.primary : theme.colors.border;
  return {
    minHeight: TOUCH_TARGETS.field,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: theme.borderWidth,
    borderColor: state.hasError ? theme.colors.danger : restingColor,
    backgroundColor: theme.colors.card,
  } satisfies ViewStyle;
}
