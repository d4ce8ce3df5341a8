import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import type { GradientName, Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useScaledWindowWidth } from "../../hooks/Common/useScaledWindowWidth";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface GradientTileProps {
  gradient: GradientName;
  icon: IconName;
  title: string;
  subtitle?: string;
  /** "wide" fills a row; "half" and "statistic" share a row of a TileGrid. */
  layout?: "half" | "statistic" | "wide";
  onPress?(): void;
}

/** The scaled window width below which a half-width tile stacks its icon over its text. */
const MIN_INLINE_WIDTHS = { half: 385, statistic: 355 };

export function GradientTile({
  gradient,
  icon,
  title,
  subtitle,
  layout = "half",
  onPress,
}: GradientTileProps) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  const scaledWidth = useScaledWindowWidth();
  const isWide = layout === "wide";
  const isStacked = !isWide && scaledWidth < MIN_INLINE_WIDTHS[layout];
  const isFilled = isWide || !theme.isOutdoor;
  const color = isFilled ? "onFill" : "text";
  const tileStyle = [styles.tile, !isWide && styles.half, isStacked && styles.stacked];

  const content = (
    <>
      {isFilled && (
        <LinearGradient
          colors={theme.gradients[gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.decoration} />
        </LinearGradient>
      )}
      <View style={!theme.isOutdoor && styles.iconFrame}>
        <Icon name={icon} size={theme.isOutdoor ? 32 : 22} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant={layout === "statistic" ? "statistic" : "cardTitle"} color={color}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={color}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      haptic="light"
      onPress={onPress}
      style={tileStyle}
    >
      {content}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    tile: {
      minHeight: 76,
      flexDirection: "row",
      alignItems: "center",
      gap: 9,
      paddingVertical: 12,
      paddingLeft: 12,
      paddingRight: 6,
      borderRadius: RADII.card,
      overflow: "hidden",
      backgroundColor: theme.colors.card,
      ...theme.elevation,
    },
    half: { flexGrow: 1, flexBasis: "40%" },
    stacked: { flexDirection: "column", alignItems: "flex-start", gap: 6 },
    decoration: {
      position: "absolute",
      top: -40,
      right: -40,
      width: 84,
      height: 84,
      borderRadius: RADII.round,
      backgroundColor: theme.colors.fillDecoration,
    },
    iconFrame: {
      width: 40,
      height: 40,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
      backgroundColor: theme.colors.fillOverlay,
    },
    text: { flexShrink: 1, gap: 1 },
  });
