import { useStores } from "../../contexts/AppContext";
import { useAsyncAction } from "../../hooks/Common/useAsyncAction";
import { useSetting } from "../../hooks/Common/useSetting";
import { ListRow } from "../Common/ListRow";

interface TrackingRowProps {
  subtitle: string;
}

export function TrackingRow({ subtitle }: TrackingRowProps) {
  const { position } = useStores();
  const isEnabled = useSetting("trackingEnabled");
  const toggle = useAsyncAction(() => position.setTracking(!isEnabled));
  return <ListRow title="Tracking" subtitle={subtitle} isOn={isEnabled} onPress={toggle.runAction} />;
}
