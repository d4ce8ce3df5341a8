import { useStore } from "zustand";

import { useStores } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { ListRow } from "../Common/ListRow";

export function BackgroundTrackingRow() {
  const { position } = useStores();
  const isEnabled = useSetting("backgroundTrackingEnabled");
  const isUnavailable = useStore(position, (state) => state.isBackgroundUnavailable);
  const toggle = useAsyncAction(() => position.setBackgroundTracking(!isEnabled));
  return (
    <ListRow
      title="Keep tracking with the screen off"
      subtitle={
        isUnavailable
          ? "Not available on this phone. Tracking continues while the app is open."
          : "Uses more battery"
      }
      isOn={isEnabled}
      onPress={toggle.runAction}
    />
  );
}
