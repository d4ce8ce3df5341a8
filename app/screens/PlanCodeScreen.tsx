import { ScreenHeader } from "../components/Common/ScreenHeader";

export function PlanCodeScreen() {
  return <ScreenHeader title="Plan Code" />;
}
