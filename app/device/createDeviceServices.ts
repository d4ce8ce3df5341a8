import { createAphiaNameChecker } from "../services/SpeciesNames/aphiaNameChecker";
import type { DeviceServices } from "../types/deviceServices";
import { expoAssetReader } from "./expoAssetReader";
import { expoCryptoProvider } from "./expoCryptoProvider";
import { expoDeviceAuthenticator } from "./expoDeviceAuthenticator";
import { expoDocumentPicker } from "./expoDocumentPicker";
import { expoFileSharer } from "./expoFileSharer";
import { expoFileStorage } from "./expoFileStorage";
import { expoHapticFeedback } from "./expoHapticFeedback";
import { expoImageResizer } from "./expoImageResizer";
import { expoPdfRenderer } from "./expoPdfRenderer";
import { expoPhotoPicker } from "./expoPhotoPicker";
import { expoPositionSource } from "./expoPositionSource";
import { createExpoScreenBrightness } from "./expoScreenBrightness";
import { expoSecureStorage } from "./expoSecureStorage";
import { reactNativeAppLifecycle } from "./reactNativeAppLifecycle";
import { systemClock } from "./systemClock";

export function createDeviceServices(): DeviceServices {
  const speciesNameUrl = process.env.EXPO_PUBLIC_SPECIES_NAME_URL;
  return {
    fileStorage: expoFileStorage,
    secureStorage: expoSecureStorage,
    cryptoProvider: expoCryptoProvider,
    clock: systemClock,
    positionSource: expoPositionSource,
    photoPicker: expoPhotoPicker,
    imageResizer: expoImageResizer,
    deviceAuthenticator: expoDeviceAuthenticator,
    fileSharer: expoFileSharer,
    documentPicker: expoDocumentPicker,
    pdfRenderer: expoPdfRenderer,
    assetReader: expoAssetReader,
    speciesNameChecker: speciesNameUrl ? createAphiaNameChecker(speciesNameUrl) : null,
    appLifecycle: reactNativeAppLifecycle,
    screenBrightness: createExpoScreenBrightness(),
    hapticFeedback: expoHapticFeedback,
  };
}
