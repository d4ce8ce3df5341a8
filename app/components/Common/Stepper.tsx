import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, TOUCH_TARGETS } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import { getControlStyle } from "./getControlStyle";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

interface StepperProps {
  /** Completes the accessible names "Decrease …" and "Increase …". */
  valueName: string;
  hasError?: boolean;
  /** The value between the buttons. */
  children: ReactNode;
  onStep(direction: 1 | -1): void;
}

export function Stepper({ valueName, hasError, children, onStep }: StepperProps) {
  const theme = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <Row gap={8}>
      <Touchable
        aria-label={`Decrease ${valueName}`}
        haptic="light"
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon name="remove" size={30} />
      </Touchable>
      <View style={[getControlStyle(theme, { hasError }), styles.value]}>{children}</View>
      <Touchable
        aria-label={`Increase ${valueName}`}
        haptic="light"
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon name="add" size={30} />
      </Touchable>
    </Row>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    button: {
      width: TOUCH_TARGETS.gloved,
      height: TOUCH_TARGETS.gloved,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
      backgroundColor: theme.tones.primary.background,
      ...(theme.isOutdoor && theme.elevation),
    },
    value: { flex: 1, minHeight: TOUCH_TARGETS.gloved, justifyContent: "center", paddingHorizontal: 0 },
  });
