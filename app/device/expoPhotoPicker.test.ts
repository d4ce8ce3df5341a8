import * as ImagePicker from "expo-image-picker";

import { expoPhotoPicker } from "./expoPhotoPicker";

jest.mock("expo-image-picker");

it("reports a denied camera permission", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "denied" });
});

it("returns no URIs when the camera is cancelled", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual({ status: "picked", uris: [] });
});

it("returns at most maxCount library photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: "file:///a" }, { uri: "file:///b" }],
  });

  expect(await expoPhotoPicker.pickPhotos(1)).toEqual({ status: "picked", uris: ["file:///a"] });
});

it.each([
  [{ canceled: false, assets: [{ uri: "file:///a" }] }, ["file:///a"]],
  [{ code: "ERR_CAMERA", message: "Failed" }, []],
  [null, []],
])("converts the pending result %j", async (pendingResult, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual(expectedUris);
});
