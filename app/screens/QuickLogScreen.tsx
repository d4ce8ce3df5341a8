import { ScreenHeader } from "../components/Common/ScreenHeader";

export function QuickLogScreen() {
  return <ScreenHeader title="Quick Log" />;
}
