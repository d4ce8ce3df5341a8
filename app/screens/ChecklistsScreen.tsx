import { ScreenHeader } from "../components/Common/ScreenHeader";

export function ChecklistsScreen() {
  return <ScreenHeader title="Checklists" />;
}
