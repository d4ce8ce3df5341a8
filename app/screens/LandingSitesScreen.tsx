import { ScreenHeader } from "../components/Common/ScreenHeader";

export function LandingSitesScreen() {
  return <ScreenHeader title="Landing Sites" />;
}
