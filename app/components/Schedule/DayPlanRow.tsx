import { View } from "react-native";

import type { ScheduleItem, ScheduleItemType } from "../../types/schedule";
import type { IconName } from "../Common/Icon";
import { ItemMarker } from "./ItemMarker";
import { ItemSummary } from "./ItemSummary";
import { SiteLink } from "./SiteLink";
import { TimetableRow } from "./TimetableRow";

interface DayPlanRowProps {
  item: ScheduleItem;
  /** Set for the items in progress and the next one. */
  countdown?: string;
  isLast: boolean;
}

const TYPE_ICONS: Record<ScheduleItemType, IconName> = {
  landing: "footsteps",
  zodiac: "boat",
  lecture: "easel",
  meal: "restaurant",
  other: "flag",
};

export function DayPlanRow({ item, countdown = "", isLast }: DayPlanRowProps) {
  return (
    <TimetableRow
      marker={<ItemMarker status={item.status} plannedIcon={TYPE_ICONS[item.type]} />}
      isLast={isLast}
      isHighlighted={countdown !== ""}
    >
      <View accessible>
        <ItemSummary item={item} tag={item.status === "done" ? "Done" : countdown} />
      </View>
      <SiteLink siteId={item.landingSiteId} />
    </TimetableRow>
  );
}
