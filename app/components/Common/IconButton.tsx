import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { ColorName, Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** "disc" sits on a card; "floating" sits on a map or an image. */
  variant?: "plain" | "disc" | "floating";
  color?: ColorName;
  onPress(): void;
}

export function IconButton({ icon, label, variant = "plain", color = "primary", onPress }: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.face, variant !== "plain" && styles[variant]]}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    target: {
      width: TOUCH_TARGETS.standard,
      height: TOUCH_TARGETS.standard,
      alignItems: "center",
      justifyContent: "center",
    },
    face: {
      width: 40,
      height: 40,
      borderRadius: RADII.round,
      alignItems: "center",
      justifyContent: "center",
    },
    disc: { backgroundColor: theme.colors.page, ...theme.outline },
    floating: {
      width: "100%",
      height: "100%",
      backgroundColor: theme.colors.card,
      ...theme.elevation,
      boxShadow: theme.floatingShadow,
    },
  });
