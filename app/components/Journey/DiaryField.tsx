import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { RADII, SPACING } from "../../constants/layout";
import { SAVE_ERROR_MESSAGE } from "../../constants/messages";
import type { Theme } from "../../constants/theme";
import { formatDate } from "../../domain/Time/formatTime";
import { useThemedStyles } from "../../hooks/Common/useThemedStyles";
import type { DiaryDraftStore } from "../../stores/Journey/createDiaryDraftStore";
import { MAX_DIARY_LENGTH } from "../../types/diary";
import type { CalendarDate } from "../../types/time";
import { formatNumber } from "../../utils/formatText";
import { AppText } from "../Common/AppText";
import { AppTextInput } from "../Common/AppTextInput";
import { Banner } from "../Common/Banner";
import { Button } from "../Common/Button";
import { ChipButton } from "../Common/ChipButton";
import { Icon } from "../Common/Icon";
import { Row } from "../Common/Row";
import { Touchable } from "../Common/Touchable";

interface DiaryFieldProps {
  date: CalendarDate;
  savedText: string;
  drafts: DiaryDraftStore;
  isEditing: boolean;
  onEditedDateChange(date: CalendarDate | null): void;
}

const STATUS_TEXTS = { pending: "Saving…", saved: "Saved", failed: "Not saved", tooLong: "Not saved" };
const LIMIT_TEXT = formatNumber(MAX_DIARY_LENGTH);

/** A day's note. It is plain text until it is tapped, so scrolling over it never opens the keyboard. */
export function DiaryField({ date, savedText, drafts, isEditing, onEditedDateChange }: DiaryFieldProps) {
  const styles = useThemedStyles(createStyles);
  const draft = useStore(drafts, (state) => state[date]);
  const text = draft?.text ?? savedText;
  const label = `Diary note for ${formatDate(date)}`;

  function finishEditing() {
    onEditedDateChange(null);
    void drafts.saveDrafts();
  }

  return (
    <>
      {isEditing ? (
        <View style={[styles.note, styles.editor]}>
          <AppTextInput
            aria-label={label}
            autoFocus
            multiline
            value={text}
            placeholder="What do you want to remember?"
            onChangeText={(changedText) => drafts.changeText(date, changedText)}
            style={styles.input}
          />
          <Row>
            <AppText variant="caption" color="textSecondary" isTabular style={styles.text}>
              {draft ? STATUS_TEXTS[draft.status] : "Saves as you type"} · {formatNumber(text.length)}/
              {LIMIT_TEXT}
            </AppText>
            <ChipButton label="Done" onPress={finishEditing} />
          </Row>
        </View>
      ) : (
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          onPress={() => onEditedDateChange(date)}
          style={[styles.note, styles.preview]}
        >
          {text.trim() ? (
            <AppText isItalic style={styles.text}>
              {text.trim()}
            </AppText>
          ) : (
            <AppText variant="label" color="primaryText" style={styles.text}>
              Write about this day
            </AppText>
          )}
          <Icon name="pencil" size={17} color="primaryText" />
        </Touchable>
      )}
      {draft?.status === "tooLong" && (
        <Banner tone="danger" title={`Shorten this note to ${LIMIT_TEXT} characters to save it`} />
      )}
      {draft?.status === "failed" && (
        <Banner tone="danger" title="Couldn't save this note" message={SAVE_ERROR_MESSAGE}>
          <Button label="Try again" variant="neutral" onPress={drafts.saveDrafts} />
        </Banner>
      )}
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    note: { paddingHorizontal: SPACING.gap, borderRadius: RADII.control },
    preview: {
      flexDirection: "row",
      gap: 8,
      paddingVertical: 15,
      backgroundColor: theme.tones.primary.background,
      ...theme.outline,
    },
    editor: { borderWidth: theme.borderWidth, borderColor: theme.colors.primary },
    // A longer note scrolls inside the input, so the caret and Done stay above the keyboard.
    input: { height: 132, paddingTop: SPACING.gap, paddingHorizontal: 0, textAlignVertical: "top" },
    text: { flex: 1 },
  });
