import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../constants/layout";
import type { Tone } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function Banner({ title, message, tone = "warning", icon = "alert-circle", children }: BannerProps) {
  const { tones, isOutdoor, elevation } = useTheme();
  const textStyle = { color: tones[tone].text };
  return (
    <View style={[styles.banner, isOutdoor && elevation, { backgroundColor: tones[tone].background }]}>
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <Icon name={icon} size={21} tone={tone} />
        <View style={styles.text}>
          <AppText variant="label" style={textStyle}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="secondary" style={textStyle}>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.gap, padding: 14, borderRadius: RADII.card },
  summary: { flexDirection: "row", gap: 10 },
  text: { flex: 1, gap: 2, justifyContent: "center" },
});
