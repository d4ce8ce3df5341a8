import { StyleSheet } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import type { Tone } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "../Common/AppText";
import { Divider } from "../Common/Divider";
import { Icon, type IconName } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

export interface ItemLinkProps {
  icon: IconName;
  label: string;
  /** Tints the row. */
  tone?: Tone;
  onPress(): void;
}

/** A full-width link at the foot of a timetable card. */
export function ItemLink({ icon, label, tone, onPress }: ItemLinkProps) {
  const { tones } = useTheme();
  const contentTone = tone ?? "secondary";
  return (
    <>
      <Divider />
      <Touchable
        aria-label={label}
        haptic="light"
        onPress={onPress}
        style={[styles.link, tone && { backgroundColor: tones[tone].background }]}
      >
        <Icon name={icon} size={18} tone={contentTone} />
        <AppText variant="label" style={[styles.label, { color: tones[contentTone].text }]}>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={16} tone={contentTone} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGETS.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
