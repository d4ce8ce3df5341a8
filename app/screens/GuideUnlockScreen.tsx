import { ScreenHeader } from "../components/Common/ScreenHeader";

export function GuideUnlockScreen() {
  return <ScreenHeader title="Guide Unlock" />;
}
