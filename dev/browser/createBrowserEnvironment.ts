import { expoPhotoPicker } from "../../app/device/expoPhotoPicker";
import { reactNativeAppLifecycle } from "../../app/device/reactNativeAppLifecycle";
import { systemClock } from "../../app/device/systemClock";
import type { DeviceServices } from "../../app/types/deviceServices";
import { createDevEnvironment, type DevEnvironment } from "../devEnvironment";
import { createFakeServices } from "../fakes/createFakeServices";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserFileStorage } from "./browserFileStorage";
import {
  browserAssetReader,
  createBrowserDocumentPicker,
  createCanvasImageResizer,
  createDownloadFileSharer,
  localSecureStorage,
} from "./browserServices";

export function createBrowserEnvironment(): DevEnvironment {
  const fileStorage = createBrowserFileStorage();
  const fakeServices = createFakeServices(fileStorage);
  const services: DeviceServices = {
    ...fakeServices,
    clock: systemClock,
    appLifecycle: {
      ...reactNativeAppLifecycle,
      openSystemSettings: fakeServices.appLifecycle.openSystemSettings,
    },
    secureStorage: localSecureStorage,
    photoPicker: expoPhotoPicker,
    imageResizer: createCanvasImageResizer(fileStorage),
    documentPicker: createBrowserDocumentPicker(fileStorage),
    fileSharer: createDownloadFileSharer(fileStorage),
    assetReader: browserAssetReader,
  };
  return createDevEnvironment(services, { DateTimePicker: BrowserDateTimePicker });
}
