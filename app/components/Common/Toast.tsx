import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { ToastContent } from "../../contexts/OverlayContext";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { EntryAnimation } from "./EntryAnimation";
import { Icon } from "./Icon";

interface ToastProps extends ToastContent {
  /** An action at the right, such as Undo. */
  children?: ReactNode;
}

export function Toast({ title, message, isError, picture, children }: ToastProps) {
  const { colors, isOutdoor } = useTheme();
  return (
    <EntryAnimation
      style={[
        styles.toast,
        { backgroundColor: isError ? colors.dangerText : colors.dark },
        isOutdoor && { outlineWidth: 4, outlineStyle: "solid", outlineColor: colors.page },
      ]}
    >
      {picture ?? <Icon name={isError ? "alert-circle" : "checkmark-circle"} size={24} color="onFill" />}
      <View style={styles.text}>
        <AppText variant="button" color="onFill">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="onFill">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </EntryAnimation>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TOUCH_TARGETS.gloved,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
