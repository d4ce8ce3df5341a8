import { ScreenHeader } from "../components/Common/ScreenHeader";

export function PlanScannerScreen() {
  return <ScreenHeader title="Plan Scanner" />;
}
