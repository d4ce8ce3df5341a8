import type { DeviceServices, FileStorage, HapticPattern } from "../../app/types/deviceServices";
import { createFakeAppLifecycle } from "./fakeAppLifecycle";
import { createFakeClock } from "./fakeClock";
import { createFakeDeviceAuthenticator } from "./fakeDeviceAuthenticator";
import { createFakeDocumentPicker, createFakeFileSharer, createFakePdfRenderer } from "./fakeFileExchange";
import { createFakeImageResizer, createFakePhotoPicker } from "./fakePhotoServices";
import { createFakePositionSource } from "./fakePositionSource";
import { createFakeSecureStorage } from "./fakeSecureStorage";
import { fakeSpeciesNameChecker } from "./fakeSpeciesNameChecker";
import { injectStorageFaults, type FaultControl } from "./faultyFileStorage";
import { createMemoryFileStorage } from "./memoryFileStorage";
import { webCryptoProvider } from "./webCryptoProvider";

function createFakeScreenBrightness() {
  const brightness = {
    isAtMaximum: false,

    async setMaximum() {
      brightness.isAtMaximum = true;
    },

    async restoreLevel() {
      brightness.isAtMaximum = false;
    },
  };
  return brightness;
}

function createFakeHapticFeedback() {
  const playedPatterns: HapticPattern[] = [];
  return { playedPatterns, playPattern: (pattern: HapticPattern) => playedPatterns.push(pattern) };
}

/** A fake of every device service, for Node and browsers. `disk` bypasses `storageFaults`. */
export function createFakeServices(disk: FileStorage = createMemoryFileStorage()) {
  const storageFaults: FaultControl = { fault: null, operationCount: 0 };
  const fileStorage = injectStorageFaults(disk, storageFaults);
  const services = {
    fileStorage,
    secureStorage: createFakeSecureStorage(),
    cryptoProvider: webCryptoProvider,
    clock: createFakeClock(),
    positionSource: createFakePositionSource(),
    photoPicker: createFakePhotoPicker(),
    imageResizer: createFakeImageResizer(fileStorage),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    fileSharer: createFakeFileSharer(fileStorage),
    documentPicker: createFakeDocumentPicker(disk),
    pdfRenderer: createFakePdfRenderer(fileStorage),
    assetReader: { readBase64: async (asset: number) => btoa(JSON.stringify(asset)) },
    speciesNameChecker: fakeSpeciesNameChecker,
    appLifecycle: createFakeAppLifecycle(),
    screenBrightness: createFakeScreenBrightness(),
    hapticFeedback: createFakeHapticFeedback(),
  } satisfies DeviceServices;
  return { ...services, disk, storageFaults };
}
