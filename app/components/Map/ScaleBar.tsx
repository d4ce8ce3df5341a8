import { StyleSheet, View } from "react-native";

import type { Theme } from "../../constants/theme";
import { buildScaleBar } from "../../domain/Map/buildScaleBar";
import { useSetting } from "../../hooks/Common/useSetting";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { Camera } from "../../types/map";
import { MapLabel } from "./MapLabel";

interface ScaleBarProps {
  camera: Camera;
}

export function ScaleBar({ camera }: ScaleBarProps) {
  const styles = useThemedStyles(createStyles);
  const { width, label } = buildScaleBar(camera, useSetting("units"));

  return (
    <View accessible role="img" aria-label={`Scale: ${label}`} style={styles.scale}>
      <MapLabel text={label} />
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    scale: { marginLeft: 4 },
    bar: { height: 6, borderWidth: theme.isOutdoor ? 3 : 2, borderTopWidth: 0, borderColor: theme.map.label },
  });
