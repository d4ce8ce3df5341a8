import { ScreenHeader } from "../components/Common/ScreenHeader";

export function MapScreen() {
  return <ScreenHeader title="Map" />;
}
