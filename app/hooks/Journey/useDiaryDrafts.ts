import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useServices } from "../../contexts/AppContext";
import { useOverlays } from "../../contexts/OverlayContext";
import { createDiaryDraftStore, type DiaryDraftStore } from "../../stores/Journey/createDiaryDraftStore";
import { useAppNavigation } from "../Common/useAppNavigation";
import { DISCARD_CONFIRMATION } from "../Common/useDiscardGuard";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";

/** Diary drafts that are also saved when the app or the screen is left. If that fails, leaving asks first. */
export function useDiaryDrafts(): DiaryDraftStore {
  const navigation = useAppNavigation();
  const { appLifecycle } = useServices();
  const { confirmAction } = useOverlays();
  const records = useVoyageRecords();
  const drafts = useMemo(() => createDiaryDraftStore(records), [records]);

  useEffect(() => appLifecycle.subscribe(drafts.saveDrafts), [appLifecycle, drafts]);

  usePreventRemove(useStore(drafts, drafts.hasUnsavedText), async ({ data }) => {
    await drafts.saveDrafts();
    if (!drafts.hasUnsavedText() || (await confirmAction(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return drafts;
}
