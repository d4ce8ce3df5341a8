import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";

interface ScreenFooterProps {
  children: ReactNode;
}

/** Holds a screen's main action above the home bar and the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.footer, useBottomPadding()]}>{children}</View>;
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    footer: {
      gap: SPACING.gap,
      paddingTop: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
      borderTopWidth: theme.borderWidth,
      borderTopColor: theme.colors.divider,
      backgroundColor: theme.colors.card,
    },
  });
