import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { ColorName } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { MIN_PIN_LENGTH } from "../../domain/Guide/pinRules";
import { formatCount } from "../../utils/formatText";
import { Row } from "../Common/Row";

interface PinDotsProps {
  digitCount: number;
  color: ColorName;
}

export function PinDots({ digitCount, color }: PinDotsProps) {
  const dotColor = useTheme().colors[color];
  return (
    <Row accessible aria-label={`${formatCount(digitCount, "digit")} entered`} gap={16}>
      {Array.from({ length: Math.max(MIN_PIN_LENGTH, digitCount) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: dotColor }, index < digitCount && { backgroundColor: dotColor }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 20, height: 20, borderWidth: 2, borderRadius: RADII.round },
});
