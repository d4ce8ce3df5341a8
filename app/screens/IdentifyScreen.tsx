import { ScreenHeader } from "../components/Common/ScreenHeader";

export function IdentifyScreen() {
  return <ScreenHeader title="Identify" />;
}
