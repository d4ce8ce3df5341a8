import { FlashList } from "@shopify/flash-list";

import { useAppNavigation } from "../../hooks/Common/useAppNavigation";
import { useBottomPadding } from "../../hooks/Common/useBottomPadding";
import type { Sighting } from "../../types/sighting";
import { formatCount } from "../../utils/formatText";
import { Divider } from "../Common/Divider";
import { ListCard } from "../Common/ListCard";
import { SheetModal } from "../Common/SheetModal";
import { SightingSummary } from "./SightingSummary";

interface SightingListModalProps {
  sightings: readonly Sighting[];
  onClose(): void;
}

/** A longer list fills the screen and is virtualised. */
const MAX_FITTED_ROW_COUNT = 6;
const LIST_PADDING = { paddingHorizontal: 10 };

export function SightingListModal({ sightings, onClose }: SightingListModalProps) {
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const isLong = sightings.length > MAX_FITTED_ROW_COUNT;

  function openSighting(sightingId: string) {
    onClose();
    navigation.navigate("SightingDetail", { sightingId });
  }

  return (
    <SheetModal title={formatCount(sightings.length, "sighting")} isFullHeight={isLong} onClose={onClose}>
      {isLong ? (
        <FlashList
          data={sightings}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={{ ...LIST_PADDING, ...bottomPadding }}
          renderItem={({ item }) => (
            <SightingSummary sighting={item} isStandalone onPress={() => openSighting(item.id)} />
          )}
        />
      ) : (
        <ListCard>
          {sightings.map((sighting) => (
            <SightingSummary
              key={sighting.id}
              sighting={sighting}
              isStandalone
              onPress={() => openSighting(sighting.id)}
            />
          ))}
        </ListCard>
      )}
    </SheetModal>
  );
}
