import { StyleSheet } from "react-native";

import { TOUCH_TARGETS } from "../../constants/layout";
import { useStores } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { SwitchTrack } from "./SwitchTrack";
import { Touchable } from "./Touchable";

export function OutdoorSwitch() {
  const { settings } = useStores();
  const outdoorMode = useSetting("outdoorMode");
  const toggle = useAsyncAction(() => settings.applySettings({ outdoorMode: !outdoorMode }));
  return (
    <Touchable
      role="switch"
      aria-label="Outdoor mode"
      aria-checked={outdoorMode}
      haptic="light"
      onPress={toggle.runAction}
      style={styles.target}
    >
      <SwitchTrack isOn={outdoorMode} icon="sunny" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGETS.standard, justifyContent: "center" },
});
