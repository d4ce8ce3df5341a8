import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RADII, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";

interface ViewfinderProps {
  /** A spinner is shown without it. */
  preview?: ReactNode;
}

const MAX_HEIGHT_RATIO = 0.46;
const CORNERS_PATH =
  "M12 28V18Q12 12 18 12H28M72 12H82Q88 12 88 18V28M88 72V82Q88 88 82 88H72M28 88H18Q12 88 12 82V72";

export function Viewfinder({ preview }: ViewfinderProps) {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const height = Math.min(window.width - 2 * SPACING.gutter, window.height * MAX_HEIGHT_RATIO);
  return (
    <View style={[styles.frame, { height, backgroundColor: colors.dark }]}>
      {preview ?? <ActivityIndicator size="large" color={colors.onFill} />}
      <View aria-hidden style={styles.overlay}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORNERS_PATH} stroke={colors.dark} strokeWidth={2.6} />
          <Path d={CORNERS_PATH} stroke={colors.onFill} strokeWidth={1.4} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: RADII.sheet, overflow: "hidden" },
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
