import { useStores } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { ListRow } from "../Common/ListRow";

interface TrackingRowProps {
  subtitle: string;
  onToggle?(isEnabled: boolean): void;
}

export function TrackingRow({ subtitle, onToggle }: TrackingRowProps) {
  const { position } = useStores();
  const isEnabled = useSetting("trackingEnabled");
  const toggle = useAsyncAction(() => {
    onToggle?.(!isEnabled);
    return position.setTracking(!isEnabled);
  });
  return <ListRow title="Tracking" subtitle={subtitle} isOn={isEnabled} onPress={toggle.runAction} />;
}
