import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Tone } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Chevron } from "./Chevron";
import { Icon, type IconName } from "./Icon";
import { SwitchTrack } from "./SwitchTrack";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces `icon`. */
  picture?: ReactNode;
  /** Makes the row a switch with this state, in place of a link with a chevron. */
  isOn?: boolean;
  onPress(): void;
}

export function ListRow({ title, subtitle, icon, tone = "primary", picture, isOn, onPress }: ListRowProps) {
  const { tones, isOutdoor } = useTheme();
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      role={isSwitch ? "switch" : "button"}
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={isOn}
      haptic={isSwitch ? "light" : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {picture}
      {icon && (
        <View style={!isOutdoor && [styles.iconFrame, { backgroundColor: tones[tone].background }]}>
          <Icon name={icon} tone={tone} size={isOutdoor ? 26 : 20} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isSwitch ? <SwitchTrack isOn={isOn} /> : <Chevron />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGETS.gloved,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  iconFrame: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
