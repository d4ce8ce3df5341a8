import { StyleSheet, View } from "react-native";
import Svg, { Text } from "react-native-svg";

import { useTheme } from "../../contexts/ThemeContext";
import {
  estimateLabelSize,
  getTextOrigin,
  LABEL_FONT_SIZE,
  type SiteLabel,
} from "../../domain/Map/layOutSites";

interface MapLabelProps {
  text: string;
  textAnchor?: SiteLabel["textAnchor"];
  /** A lighter weight, for the graticule and the scale. */
  isMinor?: boolean;
}

/** Outlined text, which stays readable over land, sea and track. Only SVG text can have an outline. */
export function MapLabel({ text, textAnchor = "start", isMinor }: MapLabelProps) {
  const theme = useTheme();
  const fontSize = LABEL_FONT_SIZE * theme.textScale;
  const size = estimateLabelSize(text, fontSize);
  const { fontFamily } = theme.typography[isMinor ? "bodyStrong" : "label"];
  const textProps = {
    ...getTextOrigin({ box: { x: 0, y: 0, ...size }, textAnchor }),
    textAnchor,
    fontFamily,
    fontSize,
  };

  return (
    <View aria-hidden style={styles.label}>
      <Svg {...size}>
        <Text
          {...textProps}
          stroke={theme.map.labelOutline}
          strokeWidth={theme.isOutdoor ? 5 : 3}
          strokeLinejoin="round"
        >
          {text}
        </Text>
        <Text {...textProps} fill={isMinor ? theme.map.minorLabel : theme.map.label}>
          {text}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { pointerEvents: "none" },
});
