import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { Row } from "../Common/Row";

interface FrameIndicatorProps {
  count: number;
  /** The numbers, from 1, of the filled segments. */
  filledNumbers: readonly number[];
}

/** A bar with one segment per QR code. */
export function FrameIndicator({ count, filledNumbers }: FrameIndicatorProps) {
  const { colors, outline, textScale } = useTheme();
  return (
    <Row aria-hidden gap={4}>
      {Array.from({ length: count }, (_, index) => {
        const backgroundColor = filledNumbers.includes(index + 1) ? colors.primary : colors.control;
        return (
          <View key={index} style={[styles.segment, outline, { height: 8 * textScale, backgroundColor }]} />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, borderRadius: RADII.round },
});
