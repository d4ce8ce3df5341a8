import { ScreenHeader } from "../components/Common/ScreenHeader";

export function TripReportScreen() {
  return <ScreenHeader title="Trip Report" />;
}
