import { StyleSheet } from "react-native";

import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { ColorName } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { Icon, type IconName } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

export interface KeypadKeyProps {
  label: string;
  /** Shown in place of `label`, which remains the accessible name. */
  icon?: IconName;
  isPrimary?: boolean;
  isOnDark?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

function getKeyColors({
  isPrimary,
  isOnDark,
  isDisabled,
}: KeypadKeyProps): Record<"background" | "content", ColorName> {
  if (isDisabled) return { background: isOnDark ? "fillDecoration" : "control", content: "placeholder" };
  if (isPrimary) return { background: "primary", content: "onFill" };
  return isOnDark
    ? { background: "fillOverlay", content: "onFill" }
    : { background: "control", content: "text" };
}

export function KeypadKey(props: KeypadKeyProps) {
  const { label, icon, isPrimary, isDisabled, onPress } = props;
  const { colors, isOutdoor, elevation } = useTheme();
  const { background, content } = getKeyColors(props);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      haptic={isPrimary ? "medium" : "light"}
      onPress={onPress}
      style={[
        styles.key,
        isOutdoor && elevation,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background] },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={30} color={content} />
      ) : (
        <AppText variant={isPrimary ? "statistic" : "header"} color={content}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: TOUCH_TARGETS.gloved,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
  disabled: { borderStyle: "dashed" },
});
