import { ScreenHeader } from "../components/Common/ScreenHeader";

export function SyncScreen() {
  return <ScreenHeader title="Sync" />;
}
