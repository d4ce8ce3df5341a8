import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { createSquare } from "../../domain/Map/boxes";

export interface MapMarkerProps {
  kind: "ship" | "sighting" | "site" | "visitedSite";
  /** The ship's course in degrees, which turns its dot into an arrow. */
  heading?: number;
  isSelected?: boolean;
}

/** The frame of a marker relative to its position, which is also its touch target. */
export const MARKER_BOX = createSquare({ x: 0, y: 0 }, 44);

const ARROW_PATH = "M0 -13L10 11L0 6L-10 11Z";
const DIAMOND_PATH = "M0 -8L8 0L0 8L-8 0Z";
const DOT_PATH = "M0 -5.5A5.5 5.5 0 1 0 0 5.5A5.5 5.5 0 1 0 0 -5.5Z";

/** Outdoors all markers are black, so a site is a diamond and differs from the round ship by shape. */
function renderSite({ map, isOutdoor }: Theme, { kind, isSelected }: MapMarkerProps) {
  const shape = { d: isOutdoor ? DIAMOND_PATH : DOT_PATH, strokeLinejoin: "round" } as const;
  return (
    <>
      {isSelected && <Circle r={11} fill={map.labelOutline} stroke={map.site} strokeWidth={2.5} />}
      <Path {...shape} stroke={map.labelOutline} strokeWidth={5.5} />
      <Path
        {...shape}
        testID="site-shape"
        fill={kind === "visitedSite" ? map.site : map.labelOutline}
        stroke={map.site}
        strokeWidth={2.5}
      />
    </>
  );
}

function renderPosition({ map, isOutdoor }: Theme, { heading }: MapMarkerProps) {
  const paint = {
    fill: map.track,
    stroke: map.trackCasing,
    strokeWidth: 2.5,
    strokeLinejoin: "round",
  } as const;
  return (
    <>
      <Circle r={16} fill={map.shipHalo} stroke={isOutdoor ? map.track : "none"} strokeWidth={3} />
      {heading === undefined ? (
        <Circle r={7.5} {...paint} />
      ) : (
        <Path d={ARROW_PATH} transform={`rotate(${heading}) scale(0.9)`} {...paint} />
      )}
    </>
  );
}

export function MapMarker(props: MapMarkerProps) {
  const theme = useTheme();
  const isSite = props.kind === "site" || props.kind === "visitedSite";
  const { x, y, width, height } = MARKER_BOX;

  return (
    <View style={styles.marker}>
      <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
        {isSite ? renderSite(theme, props) : renderPosition(theme, props)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { pointerEvents: "none" },
});
