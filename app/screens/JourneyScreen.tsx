import { ScreenHeader } from "../components/Common/ScreenHeader";

export function JourneyScreen() {
  return <ScreenHeader title="Journey" />;
}
