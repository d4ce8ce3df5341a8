import { createStore } from "zustand/vanilla";
import { MAX_DIARY_LENGTH } from "../../types/diary";
import type { CalendarDate } from "../../types/time";
import type { VoyageRecords } from "../Voyage/createVoyageRecords";

export const AUTOSAVE_DELAY_MS = 700;

export interface DiaryDraft {
  text: string;
  status: "pending" | "saved" | "failed" | "tooLong";
}

export type DiaryDraftStore = ReturnType<typeof createDiaryDraftStore>;

/** Typed diary text by date. It lives outside the list, so that a recycled row loses nothing after a failed save. */
export function createDiaryDraftStore({ voyageId, diary }: VoyageRecords) {
  const store = createStore<Record<CalendarDate, DiaryDraft>>(() => ({}));
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveDraft(date: CalendarDate, text: string): Promise<void> {
    let status: DiaryDraft["status"] = "saved";
    try {
      await diary.saveRecords(() => [{ id: date, voyageId, date, text }]);
    } catch {
      status = "failed";
    }
    const isCurrent = store.getState()[date]?.text === text;
    if (isCurrent) store.setState({ [date]: { text, status } });
  }

  /** Never rejects: a failure becomes the draft's status. */
  async function saveDrafts(): Promise<void> {
    clearTimeout(autosaveTimer);
    await Promise.all(
      Object.entries(store.getState())
        .filter(([, { status }]) => status === "pending" || status === "failed")
        .map(([date, { text }]) => saveDraft(date, text)),
    );
  }

  return {
    ...store,
    saveDrafts,
    hasUnsavedText: () => Object.values(store.getState()).some(({ status }) => status !== "saved"),

    changeText(date: CalendarDate, text: string): void {
      // A restored note can exceed the limit, and must still be editable.
      const maxLength = Math.max(MAX_DIARY_LENGTH, diary.getRecord(date)?.text.length ?? 0);
      store.setState({ [date]: { text, status: text.length > maxLength ? "tooLong" : "pending" } });
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(saveDrafts, AUTOSAVE_DELAY_MS);
    },
  };
}
