import { ScreenHeader } from "../components/Common/ScreenHeader";

export function GuideDashboardScreen() {
  return <ScreenHeader title="Guide Dashboard" />;
}
