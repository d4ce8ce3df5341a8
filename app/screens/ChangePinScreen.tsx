import { ScreenHeader } from "../components/Common/ScreenHeader";

export function ChangePinScreen() {
  return <ScreenHeader title="Change Pin" />;
}
