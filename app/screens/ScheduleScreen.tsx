import { ScreenHeader } from "../components/Common/ScreenHeader";

export function ScheduleScreen() {
  return <ScreenHeader title="Schedule" />;
}
