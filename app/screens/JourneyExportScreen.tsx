import { ScreenHeader } from "../components/Common/ScreenHeader";

export function JourneyExportScreen() {
  return <ScreenHeader title="Journey Export" />;
}
