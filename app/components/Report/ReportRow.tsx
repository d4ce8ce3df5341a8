import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TOUCH_TARGETS } from "../../constants/layout";
import { joinParts } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { Chevron } from "../Common/Chevron";
import { Touchable } from "../Common/Touchable";

interface ReportRowProps {
  overline?: string;
  title: string;
  detail?: string;
  /** A figure at the right. */
  value?: string;
  picture?: ReactNode;
  /** Truncates `title` and `detail`, for a row that opens their full text. */
  maxLineCount?: number;
  onPress?(): void;
}

export function ReportRow({
  overline,
  title,
  detail,
  value,
  picture,
  maxLineCount,
  onPress,
}: ReportRowProps) {
  const rowProps = { "aria-label": joinParts(title, value, overline, detail), style: styles.row };
  const content = (
    <>
      {picture}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="chip" color="primaryText">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="button" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText isTabular variant="cardTitle">
          {value}
        </AppText>
      ) : null}
    </>
  );

  return onPress ? (
    <Touchable {...rowProps} onPress={onPress}>
      {content}
      <Chevron />
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGETS.standard,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
