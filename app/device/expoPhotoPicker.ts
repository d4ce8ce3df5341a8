import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker } from "../types/deviceServices";

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: "denied" };
    return { status: "picked", uris: getUris(await ImagePicker.launchCameraAsync({ mediaTypes: "images" })) };
  },

  // The system's library picker needs no permission.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // Android's fallback document picker ignores selectionLimit.
    return { status: "picked", uris: getUris(result).slice(0, maxCount) };
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? getUris(result) : [];
  },
};
