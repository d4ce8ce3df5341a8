import { ScreenHeader } from "../components/Common/ScreenHeader";

export function DayPlanScreen() {
  return <ScreenHeader title="Day Plan" />;
}
