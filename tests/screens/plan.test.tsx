import { fireEvent, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { HOUR_MS } from "../../app/constants/units";
import { openGuideDashboard, pressControls, renderApp, runActionAndFlush } from "../helpers/renderApp";
import { editItem, issueCodes, startDeviceWithSchedule } from "../helpers/scheduleDevice";
import { startDeviceWithVoyage } from "../helpers/testDevice";

jest.mock("expo-camera", () => ({ CameraView: "CameraView", useCameraPermissions: jest.fn() }));

let guide;

function setCameraPermission(granted) {
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

function emitCameraEvent(name, event?) {
  return runActionAndFlush(() => fireEvent(screen.UNSAFE_getByType(CameraView), name, event));
}

async function scanCodes(codes) {
  await pressControls("Scan the day's plan");
  for (const data of codes) await emitCameraEvent("barcodeScanned", { data });
}

beforeEach(async () => {
  guide = await startDeviceWithSchedule();
  setCameraPermission(true);
});

it("shows the next item and the issue time on Home after a scan", async () => {
  await renderApp();

  await scanCodes(issueCodes(guide));
  await pressControls("Import", "Not now", "Back");

  expect(screen.getByText("In 3 h · Last boat 17:30")).toBeOnTheScreen();
  expect(screen.getByText("Plan issued 12:00")).toBeOnTheScreen();
});

it("switches from last year's voyage to that of the plan", async () => {
  const traveller = await renderApp(
    await startDeviceWithVoyage({ startDate: "2026-01-05", endDate: "2026-01-15" }),
  );

  await scanCodes(issueCodes(guide));
  await pressControls("Import", "Switch voyage");

  expect(traveller.voyage.id).toBe(guide.voyage.id);
});

it("counts a repeated code once", async () => {
  const codes = issueCodes(guide);
  await renderApp();

  await scanCodes([codes[1], codes[1]]);

  expect(screen.getByText(`1 of ${codes.length} codes read`)).toBeOnTheScreen();
});

it.each([
  ["WIFI:S:Ship;;", "That isn't an Iceblink plan"],
  ["ICEBLINK:2027-01-09:0123ABCD:1/1:AAAA", "This code can't be read"],
])("explains the code %s", async (code, expectedText) => {
  await renderApp();

  await scanCodes([code]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("refuses an older plan", async () => {
  const olderCodes = issueCodes(guide);
  guide.services.clock.advanceTime(HOUR_MS);
  await editItem(guide, "Landing", { time: "16:00" });
  await renderApp();
  await scanCodes(issueCodes(guide));
  await pressControls("Import", "Not now");

  await scanCodes(olderCodes);

  expect(screen.getByText("You have a newer plan")).toBeOnTheScreen();
});

it("offers Settings when camera access is denied", async () => {
  setCameraPermission(false);
  await renderApp();

  await pressControls("Scan the day's plan");

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("restarts a camera that failed to mount", async () => {
  await renderApp();
  await pressControls("Scan the day's plan");
  await emitCameraEvent("mountError");

  await pressControls("Retry");

  expect(screen.UNSAFE_queryByType(CameraView)).not.toBeNull();
});

it("shares the plan as a PDF", async () => {
  await openGuideDashboard(await renderApp(guide));

  await pressControls("Schedule", "Share", "Print or share PDF");

  expect(guide.services.fileSharer.sharedFiles[0].name).toBe("Antarctic-Peninsula-plan-2027-01-09.pdf");
});
