import { expoPhotoPicker } from "../../app/device/expoPhotoPicker";
import { reactNativeAppLifecycle } from "../../app/device/reactNativeAppLifecycle";
import { systemClock } from "../../app/device/systemClock";
import type { Clock, DeviceServices } from "../../app/types/deviceServices";
import { createDevEnvironment, type DevEnvironment } from "../devEnvironment";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeClock } from "../fakes/fakeClock";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { BrowserQrScanner } from "./BrowserQrScanner";
import { createBrowserFileStorage } from "./browserFileStorage";
import {
  browserAssetReader,
  createBrowserDocumentPicker,
  createCanvasImageResizer,
  createDownloadFileSharer,
  localSecureStorage,
} from "./browserServices";

/** Starts at the page address's `now` parameter, if it has one. */
function createBrowserClock(): Clock {
  const clock = createFakeClock(systemClock);
  const startInstant = new URLSearchParams(location.search).get("now");
  if (startInstant) clock.setInstant(startInstant);
  return clock;
}

/**
 * In a browser the navigator hides a covered screen with `display: none`. A FlashList there measures its rows as
 * empty and renders thousands of them. This keeps the layout, as a phone does.
 */
function keepCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}

export function createBrowserEnvironment(): DevEnvironment {
  keepCoveredScreenLayout();
  const fileStorage = createBrowserFileStorage();
  const fakeServices = createFakeServices(fileStorage);
  const services: DeviceServices = {
    ...fakeServices,
    clock: createBrowserClock(),
    appLifecycle: {
      ...reactNativeAppLifecycle,
      openSystemSettings: fakeServices.appLifecycle.openSystemSettings,
    },
    secureStorage: localSecureStorage,
    photoPicker: { ...expoPhotoPicker, removeCopies: async (uris) => uris.forEach(URL.revokeObjectURL) },
    imageResizer: createCanvasImageResizer(fileStorage),
    documentPicker: createBrowserDocumentPicker(fileStorage),
    fileSharer: createDownloadFileSharer(fileStorage),
    assetReader: browserAssetReader,
  };
  return createDevEnvironment(services, {
    DateTimePicker: BrowserDateTimePicker,
    QrScanner: BrowserQrScanner,
  });
}
