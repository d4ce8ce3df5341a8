import { ScreenHeader } from "../components/Common/ScreenHeader";

export function ChecklistRunScreen() {
  return <ScreenHeader title="Checklist Run" />;
}
