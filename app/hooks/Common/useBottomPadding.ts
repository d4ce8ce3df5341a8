import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constants/layout";

/** The padding that keeps the end of a list or a footer clear of the home bar. */
export function useBottomPadding() {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.gutter };
}
