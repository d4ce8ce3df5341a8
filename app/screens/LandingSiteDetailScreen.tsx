import { ScreenHeader } from "../components/Common/ScreenHeader";

export function LandingSiteDetailScreen() {
  return <ScreenHeader title="Landing Site Detail" />;
}
