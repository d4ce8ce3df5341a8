import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import { useStores } from "../../contexts/AppContext";
import { useOverlays, type Confirmation } from "../../contexts/OverlayContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { useRemainingLockout } from "../../hooks/Guide/useRemainingLockout";
import { AppText } from "../Common/AppText";
import { Icon, type IconName } from "../Common/Icon";
import { Row } from "../Common/Row";
import { Touchable } from "../Common/Touchable";

interface UnlockOptionProps {
  label: string;
  icon: IconName;
  onPress(): void;
}

const RESET_CONFIRMATION: Confirmation = {
  title: "Reset the guide PIN?",
  message:
    "Only the PIN is cleared. Your voyages, sightings and checklists are kept. If your phone has a screen lock, it will ask for that first.",
  confirmLabel: "Reset PIN",
  isDestructive: true,
};
const RESET_FAILURE_TITLE = "The PIN wasn't reset";

/** The alternatives to typing the PIN. If biometric unlock is on, it is offered once on mount. */
export function UnlockOptions() {
  const { guide } = useStores();
  const { confirmAction, showToast } = useOverlays();
  const biometricEnabled = useSetting("biometricEnabled");
  const isLockedOut = useRemainingLockout() > 0;

  const biometricUnlock = useAsyncAction(async () => {
    if (await guide.unlockWithBiometrics()) return;
    showToast({ title: "Couldn't recognise you", message: "Enter your PIN instead.", isError: true });
  });

  const reset = useAsyncAction(
    async () => {
      if (!(await confirmAction(RESET_CONFIRMATION))) return;
      if (await guide.resetForgottenPin()) return;
      showToast({
        title: RESET_FAILURE_TITLE,
        message: "Your phone couldn't confirm it's you.",
        isError: true,
      });
    },
    { failureToast: { title: RESET_FAILURE_TITLE, message: "Restart your phone and try again." } },
  );

  useEffect(() => {
    void guide.unlockWithBiometrics();
  }, [guide]);

  return (
    <Row gap={0} isWrapping>
      {biometricEnabled && !isLockedOut && (
        <UnlockOption label="Biometrics" icon="finger-print" onPress={biometricUnlock.runAction} />
      )}
      <UnlockOption label="Forgot PIN" icon="help-circle-outline" onPress={reset.runAction} />
    </Row>
  );
}

function UnlockOption({ label, icon, onPress }: UnlockOptionProps) {
  const color = useTheme().isOutdoor ? "text" : "onFill";
  return (
    <Touchable aria-label={label} haptic="light" onPress={onPress} style={styles.option}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="button" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGETS.gloved,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
});
