import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { KeypadKey, type KeypadKeyProps } from "./KeypadKey";

interface KeypadProps {
  /** The key at the bottom right. */
  submitKey: Pick<KeypadKeyProps, "label" | "icon" | "isDisabled" | "onPress">;
  isOnDark?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onDigit(digit: number): void;
  onDelete(): void;
}

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

/** A numeric keypad for gloved hands. Its keys grow to fill the height that `style` gives it. */
export function Keypad({ submitKey, isOnDark, isDisabled, style, onDigit, onDelete }: KeypadProps) {
  const sharedProps = { isOnDark, isDisabled };

  function renderDigitKey(digit: number) {
    return <KeypadKey key={digit} {...sharedProps} label={String(digit)} onPress={() => onDigit(digit)} />;
  }

  return (
    <View style={[styles.keypad, style]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <KeypadKey {...sharedProps} label="Delete digit" icon="backspace-outline" onPress={onDelete} />
        {renderDigitKey(0)}
        <KeypadKey
          {...submitKey}
          isPrimary
          isOnDark={isOnDark}
          isDisabled={isDisabled || submitKey.isDisabled}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 8 },
  row: { flexGrow: 1, flexDirection: "row", gap: 8 },
});
