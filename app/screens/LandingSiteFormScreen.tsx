import { ScreenHeader } from "../components/Common/ScreenHeader";

export function LandingSiteFormScreen() {
  return <ScreenHeader title="Landing Site Form" />;
}
