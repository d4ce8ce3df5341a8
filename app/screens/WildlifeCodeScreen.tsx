import { ScreenHeader } from "../components/Common/ScreenHeader";

export function WildlifeCodeScreen() {
  return <ScreenHeader title="Wildlife Code" />;
}
