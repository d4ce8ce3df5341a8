import { useStore } from "zustand";

import { useStores } from "../../contexts/AppContext";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";

export function RecoveryBanner() {
  const { recovery } = useStores();
  if (!useStore(recovery, (state) => state.hasCorruptFile)) return null;
  return (
    <Banner
      title="A damaged file was set aside"
      message="Iceblink has gone back to the last good copy. Your most recent change may be missing, so check your latest entries."
    >
      <Button label="OK" variant="neutral" onPress={() => recovery.setState({ hasCorruptFile: false })} />
    </Banner>
  );
}
