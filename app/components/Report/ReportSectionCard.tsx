import { Fragment, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import type { Tone } from "../../constants/theme";
import { EMPTY_SECTION_TEXT } from "../../domain/Report/describeReport";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Chip } from "../Common/Chip";
import { Divider } from "../Common/Divider";
import type { IconName } from "../Common/Icon";
import { SectionTitle } from "../Common/SectionTitle";
import { Touchable } from "../Common/Touchable";

interface ReportSectionCardProps<Item> {
  icon: IconName;
  title: string;
  /** The number beside the title; by default that of `items`. */
  count?: number;
  tone?: Tone;
  note?: string;
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
}

const INITIAL_ROW_COUNT = 5;
const EXPANSION_ROW_COUNT = 40;

/** A titled list that starts with a few rows, so that a large report opens at once. */
export function ReportSectionCard<Item>({
  icon,
  title,
  tone,
  note,
  items,
  count = items.length,
  renderRow,
}: ReportSectionCardProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(items.length - rowCount, EXPANSION_ROW_COUNT);
  const subtitle = items.length === 0 ? EMPTY_SECTION_TEXT : note;

  return (
    <Card isFlush>
      <View style={styles.header}>
        <SectionTitle icon={icon} title={title}>
          {count > 0 && <Chip label={formatNumber(count)} tone={tone} />}
        </SectionTitle>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {renderRow(item)}
        </Fragment>
      ))}
      {nextRowCount > 0 && (
        <>
          <Divider />
          <Touchable
            aria-label={`${title}: show ${nextRowCount} more`}
            onPress={() => setRowCount(rowCount + nextRowCount)}
            style={styles.moreButton}
          >
            <AppText variant="label" color="primaryText">
              Show {nextRowCount} more
            </AppText>
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
  moreButton: { minHeight: TOUCH_TARGETS.standard, alignItems: "center", justifyContent: "center" },
});
