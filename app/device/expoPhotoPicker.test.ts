import { File, Paths } from "expo-file-system";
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

it("deletes the copies of the photos beyond maxCount", async () => {
  const copies = ["first.heic", "second.heic"].map((name) => new File(Paths.cache, name));
  for (const copy of copies) copy.create();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: copies });

  await expoPhotoPicker.pickPhotos(1);

  expect(copies.map((copy) => copy.exists)).toEqual([true, false]);
});

it.each([
  [{ canceled: false, assets: [{ uri: "file:///a" }] }, ["file:///a"]],
  [{ code: "ERR_CAMERA", message: "Failed" }, []],
  [null, []],
])("converts the pending result %j", async (pendingResult, expectedUris) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await expoPhotoPicker.getPendingPhotos()).toEqual(expectedUris);
});
