import { ScreenHeader } from "../components/Common/ScreenHeader";

export function DuplicateReviewScreen() {
  return <ScreenHeader title="Duplicate Review" />;
}
