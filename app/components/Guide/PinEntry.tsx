import { useState } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useServices } from "../../contexts/AppContext";
import { useTheme } from "../../contexts/ThemeContext";
import { formatLockoutTimer } from "../../domain/Guide/formatLockoutTimer";
import { isValidPin, MAX_PIN_LENGTH } from "../../domain/Guide/pinRules";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { PinStep } from "../../hooks/Guide/usePinSteps";
import { useRemainingLockout } from "../../hooks/Guide/useRemainingLockout";
import { AppText } from "../Common/AppText";
import { Banner } from "../Common/Banner";
import { Icon } from "../Common/Icon";
import { Keypad } from "./Keypad";
import { PinDots } from "./PinDots";

interface PinEntryProps {
  step: PinStep;
}

const LOCKOUT_TEXT = { title: "Too many wrong tries", instruction: "You can try again in" };
/** The window height from which the emblem and taller keys fit. */
const MIN_TALL_HEIGHT = 780;

/** The prompt and the keypad for `step`, or the countdown during a lockout. */
export function PinEntry({ step }: PinEntryProps) {
  const { hapticFeedback } = useServices();
  const { isOutdoor } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  const remainingLockoutMs = useRemainingLockout();
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string | null>(null);
  const isLockedOut = remainingLockoutMs > 0;
  const { title, instruction } = isLockedOut ? LOCKOUT_TEXT : step;
  const color = isOutdoor ? "text" : "onFill";

  const submission = useAsyncAction(async () => {
    setPin("");
    const submitError = await step.submitPin(pin);
    setError(submitError);
    if (!submitError) return;
    hapticFeedback.playPattern("error");
    AccessibilityInfo.announceForAccessibility(submitError);
  });

  function typeDigit(digit: number) {
    setError(null);
    setPin((digits) => `${digits}${digit}`.slice(0, MAX_PIN_LENGTH));
  }

  return (
    <>
      <View style={styles.prompt}>
        {isTall && (
          <View style={styles.emblem}>
            <Icon name={isLockedOut ? "hourglass" : "lock-closed"} size={32} color="onFill" />
          </View>
        )}
        <AppText role="heading" aria-live="polite" variant="title" color={color} align="center">
          {title}
        </AppText>
        <View style={styles.message}>
          {error ? (
            <Banner tone="danger" title={error} />
          ) : (
            <AppText color={color} align="center">
              {instruction}
            </AppText>
          )}
        </View>
        <View style={styles.value}>
          {isLockedOut ? (
            <AppText role="timer" variant="hero" color={color} isTabular>
              {formatLockoutTimer(remainingLockoutMs)}
            </AppText>
          ) : (
            <PinDots digitCount={pin.length} color={color} />
          )}
        </View>
      </View>
      <Keypad
        isOnDark={!isOutdoor}
        isDisabled={isLockedOut}
        submitKey={{
          label: "Continue",
          icon: "arrow-forward",
          isDisabled: !isValidPin(pin),
          onPress: submission.runAction,
        }}
        style={isTall && styles.tallKeypad}
        onDigit={typeDigit}
        onDelete={() => setPin((digits) => digits.slice(0, -1))}
      />
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 4, paddingVertical: 8 },
    emblem: {
      width: 72,
      height: 72,
      alignItems: "center",
      justifyContent: "center",
      marginBottom: 14,
      borderRadius: RADII.sheet,
      backgroundColor: theme.colors.primary,
    },
    message: { alignSelf: "stretch", minHeight: 70, justifyContent: "center" },
    value: { minHeight: 46, justifyContent: "center" },
    tallKeypad: { minHeight: 328 },
  });
