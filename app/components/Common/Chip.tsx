import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Tone } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = "primary", icon }: ChipProps) {
  const { tones, outline } = useTheme();
  return (
    <View style={[styles.chip, outline, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="chip" style={[styles.label, { color: tones[tone].text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
