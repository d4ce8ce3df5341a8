import {
  countUnreviewedGroups,
  describeDuplicateGroups,
} from "../../domain/Duplicates/describeDuplicateGroups";
import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useDuplicateGroups } from "../../hooks/Report/useDuplicateGroups";
import { ListCard } from "../Common/ListCard";
import { ListRow } from "../Common/ListRow";

export function DuplicateReviewCard() {
  const navigation = useAppNavigation();
  const groups = useDuplicateGroups();
  return (
    <ListCard>
      <ListRow
        icon="copy"
        tone={countUnreviewedGroups(groups) > 0 ? "warning" : "secondary"}
        title="Review duplicates"
        subtitle={describeDuplicateGroups(groups)}
        onPress={() => navigation.navigate("DuplicateReview")}
      />
    </ListCard>
  );
}
