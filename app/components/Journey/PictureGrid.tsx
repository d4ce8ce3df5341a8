import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "../../constants/layout";
import type { Theme } from "../../constants/theme";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { CalendarDate } from "../../types/time";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";

export interface GridPicture {
  key: string;
  label: string;
  /** Fills a square cell. */
  picture: ReactNode;
  caption?: string;
  onPress(): void;
}

interface PictureGridProps {
  /** Collapses the grid when the list recycles it for another day. */
  date: CalendarDate;
  /** The plural name of the pictures, for the button that shows more. */
  subject: string;
  pictures: readonly GridPicture[];
}

const COLUMN_COUNT = 4;
const EXPANSION_CELL_COUNT = 6 * COLUMN_COUNT;

/** One row of pictures, whose last cell reveals more rows. */
export function PictureGrid({ date, subject, pictures }: PictureGridProps) {
  const styles = useThemedStyles(createStyles);
  const [cellCount, setCellCount] = useRecyclingState(COLUMN_COUNT, [date]);
  const shownPictures = pictures.length > cellCount ? pictures.slice(0, cellCount - 1) : pictures;
  const hiddenCount = pictures.length - shownPictures.length;
  if (pictures.length === 0) return null;

  return (
    <View style={styles.grid}>
      {shownPictures.map(({ key, label, picture, caption, onPress }) => (
        <Touchable key={key} aria-label={label} onPress={onPress} style={styles.cell}>
          <View style={styles.frame}>{picture}</View>
          {caption ? (
            <AppText
              variant="chip"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {caption}
            </AppText>
          ) : null}
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <Touchable
          aria-label={`Show ${hiddenCount} more ${subject}`}
          onPress={() => setCellCount(cellCount + EXPANSION_CELL_COUNT)}
          style={styles.cell}
        >
          <View style={[styles.frame, styles.moreFrame]}>
            <AppText variant="cardTitle" color="textSecondary">
              +{hiddenCount}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -3 },
    cell: { width: `${100 / COLUMN_COUNT}%`, gap: 3, padding: 3 },
    frame: { aspectRatio: 1, borderRadius: RADII.control, overflow: "hidden", ...theme.outline },
    moreFrame: { alignItems: "center", justifyContent: "center", backgroundColor: theme.colors.control },
  });
