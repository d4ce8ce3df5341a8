import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { AppText } from "../components/Common/AppText";
import { Button } from "../components/Common/Button";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { DuplicateGroupCard } from "../components/Report/DuplicateGroupCard";
import { SPACING } from "../constants/layout";
import { describeDuplicateGroups } from "../domain/Duplicates/describeDuplicateGroups";
import { useBottomPadding } from "../hooks/Common/useBottomPadding";
import { useDuplicateGroups } from "../hooks/Report/useDuplicateGroups";
import type { ScreenProps } from "../types/navigation";

export function DuplicateReviewScreen({ navigation }: ScreenProps<"DuplicateReview">) {
  const groups = useDuplicateGroups();
  const bottomPadding = useBottomPadding();

  if (groups.length === 0) {
    return (
      <Screen title="Duplicates">
        <EmptyState
          speciesId="humpback-whale"
          title="No possible duplicates"
          message="When different phones log one species within 10 minutes and 1 km, it appears here. Import your team's files first."
        >
          <Button
            label="Open Sync"
            icon="sync"
            variant="outlined"
            onPress={() => navigation.navigate("Sync")}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title="Duplicates" subtitle={describeDuplicateGroups(groups)} isScrolling={false}>
      <FlashList
        data={groups}
        keyExtractor={({ countedSighting }) => countedSighting.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, ...bottomPadding }}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary">
            Logged on different phones within 10&nbsp;minutes and 1&nbsp;km. A marked group counts once, at
            its highest count. Nothing is deleted.
          </AppText>
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <DuplicateGroupCard group={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter },
  item: { paddingTop: SPACING.gutter },
});
