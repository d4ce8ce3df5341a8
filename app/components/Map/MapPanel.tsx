import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "../../constants/layout";
import { MAP_NOTICE } from "../../constants/messages";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { Camera } from "../../types/map";
import { AppText } from "../Common/AppText";
import { Row } from "../Common/Row";
import { LastFixChip } from "./LastFixChip";
import { ScaleBar } from "./ScaleBar";

interface MapPanelProps {
  camera: Camera;
  children: ReactNode;
  onLayout: ViewProps["onLayout"];
}

/** The scale bar, cards and credit that float over the bottom of the map. */
export function MapPanel({ camera, children, onLayout }: MapPanelProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={[styles.panel, { paddingBottom: insets.bottom + 6 }]}>
      <Row style={styles.statusRow}>
        <ScaleBar camera={camera} />
        <LastFixChip />
      </Row>
      {children}
      <View style={styles.notice}>
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          allowFontScaling={false}
          style={styles.noticeText}
        >
          {MAP_NOTICE}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    panel: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      gap: 8,
      paddingHorizontal: SPACING.gap,
      pointerEvents: "box-none",
    },
    statusRow: { justifyContent: "space-between", pointerEvents: "none" },
    // The credit keeps to one line in both themes.
    noticeText: { fontSize: 12, lineHeight: 17 },
    notice: {
      alignSelf: "center",
      paddingHorizontal: 8,
      paddingVertical: 1,
      borderRadius: RADII.control,
      backgroundColor: theme.colors.card,
    },
  });
