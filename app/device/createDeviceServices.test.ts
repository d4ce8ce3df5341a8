import * as Crypto from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import * as Haptics from "expo-haptics";
import * as LocalAuthentication from "expo-local-authentication";
import { printToFileAsync } from "expo-print";
import * as SecureStore from "expo-secure-store";
import * as Sharing from "expo-sharing";
import { AppState } from "react-native";

import { createDeviceServices } from "./createDeviceServices";

jest.mock("expo-crypto");
jest.mock("expo-document-picker");
jest.mock("expo-haptics");
jest.mock("expo-local-authentication");
jest.mock("expo-print");
jest.mock("expo-secure-store", () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "thisDeviceOnly",
}));
jest.mock("expo-sharing");

const services = createDeviceServices();

it("has no name checker without EXPO_PUBLIC_SPECIES_NAME_URL", () => {
  expect(services.speciesNameChecker).toBeNull();
});

it("keeps secure values on this device", async () => {
  await services.secureStorage.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("takes random bytes from getRandomValues", () => {
  Crypto.getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect([...services.cryptoProvider.getRandomBytes(2)]).toEqual([7, 7]);
});

it("hashes bytes with SHA-256", async () => {
  await services.cryptoProvider.computeSha256(Uint8Array.of(1));

  expect(Crypto.digest).toHaveBeenCalledWith("SHA-256", Uint8Array.of(1));
});

it("does not accept the phone's passcode for biometric unlock", async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await services.deviceAuthenticator.authenticateUser({ prompt: "Unlock", allowPasscode: false });

  expect(LocalAuthentication.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
});

it.each([
  [0, "none"],
  [1, "passcode"],
  [3, "biometric"],
])("reports the enrolled level %d as %s", async (level, expectedLevel) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await services.deviceAuthenticator.getSecurityLevel()).toBe(expectedLevel);
});

it("returns null when the document picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await services.documentPicker.pickDocument()).toBeNull();
});

it("prints on A4", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///report.pdf" });

  await services.pdfRenderer.renderPdf("<p>Report</p>");

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

it("prints at the same text size on every phone", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///report.pdf" });

  await services.pdfRenderer.renderPdf("<p>Report</p>");

  expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
});

it("shares a file with its MIME type", async () => {
  await services.fileSharer.shareFile("file:///sync.zip", "application/zip");

  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///sync.zip", { mimeType: "application/zip" });
});

it("plays the success haptic as a notification", () => {
  Haptics.notificationAsync.mockResolvedValue();

  services.hapticFeedback.playPattern("success");

  expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
});

it("counts the inactive state as the foreground", () => {
  const onChange = jest.fn();
  services.appLifecycle.subscribe(onChange);

  AppState.addEventListener.mock.lastCall[1]("inactive");

  expect(onChange).toHaveBeenCalledWith(true);
});
