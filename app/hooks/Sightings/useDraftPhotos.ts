import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { useServices } from "../../contexts/AppContext";
import { storePhoto } from "../../services/Photos/photoFiles";
import { removeDraftPhoto } from "../../stores/Sightings/sightingDraftActions";
import type { PhotoPickResult } from "../../types/deviceServices";
import { MAX_PHOTO_COUNT } from "../../types/sighting";
import { ignoreError } from "../../utils/ignoreError";
import { useAsyncAction } from "../Common/useAsyncAction";
import { useVoyageRecords } from "../Voyage/useVoyageRecords";
import { USER_EDIT, type SightingForm } from "./useSightingDraft";

export function useDraftPhotos({ control, getValues, setValue }: SightingForm) {
  const services = useServices();
  const { photoPicker, fileStorage } = services;
  const records = useVoyageRecords();
  const photos = useWatch({ control, name: "photos" });
  const [isDenied, setIsDenied] = useState(false);

  async function addPhotos(pickPhotos: () => Promise<PhotoPickResult>) {
    const result = await pickPhotos();
    setIsDenied(result.status === "denied");
    if (result.status === "denied") return;
    try {
      for (const uri of result.uris.slice(0, MAX_PHOTO_COUNT - getValues("photos").length)) {
        const photoName = await storePhoto(services, records.voyageId, uri);
        setValue("photos", [...getValues("photos"), photoName], USER_EDIT);
      }
    } finally {
      await photoPicker.removeCopies(result.uris).catch(ignoreError);
    }
  }

  const addition = useAsyncAction(addPhotos, { failureToast: null });

  function openPicker(pickPhotos: () => Promise<PhotoPickResult>) {
    return addition.runAction(async () => {
      // Android can destroy the app while the picker is open.
      await records.sightingDraft.saveValue(getValues()).catch(ignoreError);
      return pickPhotos();
    });
  }

  const addPendingPhotos = useEffectEvent((uris: string[]) => {
    if (uris.length > 0) void addition.runAction(async () => ({ status: "picked", uris }));
  });

  useEffect(() => {
    photoPicker.getPendingPhotos().then((uris) => addPendingPhotos(uris), ignoreError);
  }, [photoPicker]);

  async function removePhoto(photoName: string) {
    const remainingPhotos = getValues("photos").filter((name) => name !== photoName);
    setValue("photos", remainingPhotos, USER_EDIT);
    await removeDraftPhoto(fileStorage, records, getValues(), photoName).catch(ignoreError);
  }

  return {
    photos,
    isDenied,
    isAdding: addition.isRunning,
    hasFailed: addition.hasFailed,
    takePhoto: () => openPicker(photoPicker.takePhoto),
    choosePhotos: () => openPicker(() => photoPicker.pickPhotos(MAX_PHOTO_COUNT - photos.length)),
    removePhoto,
  };
}
