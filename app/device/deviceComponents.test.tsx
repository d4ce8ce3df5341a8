import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { AppState, Platform, Text } from "react-native";

import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { NativeQrScanner } from "./NativeQrScanner";

jest.mock("expo-camera", () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

describe("NativeDateTimePicker", () => {
  const isDialog = Platform.OS === "android";
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open");

  function buildPicker(props = {}) {
    return (
      <NativeDateTimePicker mode="time" value="09:00" onChange={jest.fn()} onClose={jest.fn()} {...props} />
    );
  }

  function selectDate(date) {
    const { onValueChange } = isDialog
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
    act(() => onValueChange({}, date));
  }

  beforeEach(() => {
    openDialog.mockClear();
  });

  it.each([
    ["date", "2027-01-05", "2027-01-09"],
    ["time", "09:00", "23:30"],
  ])("reports the selected %s to the latest onChange", (mode, value, expectedValue) => {
    const onChange = jest.fn();
    render(buildPicker({ mode, value }));
    screen.rerender(buildPicker({ mode, value, onChange }));

    selectDate(new Date(2027, 0, 9, 23, 30));

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it("does not reset the dialog when its parent renders", () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(openDialog).toHaveBeenCalledTimes(isDialog ? 1 : 0);
  });

  it("accepts a suggested value on opening unless it has an OK button", () => {
    const onChange = jest.fn();

    render(buildPicker({ isSuggestion: true, onChange }));

    expect(onChange.mock.calls).toEqual(isDialog ? [] : [["09:00"]]);
  });
});

describe("NativeQrScanner", () => {
  function renderScanner(permission) {
    const callbacks = { onScan: jest.fn(), refreshPermission: jest.fn() };
    useCameraPermissions.mockReturnValue([permission, jest.fn(), callbacks.refreshPermission]);
    render(
      <NativeQrScanner
        renderPreview={(preview) => preview}
        renderProblem={(problem) => <Text>{problem}</Text>}
        onScan={callbacks.onScan}
      />,
    );
    return callbacks;
  }

  it("reports the text of a code", () => {
    const { onScan } = renderScanner({ granted: true });

    screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: "qr", data: "ICEBLINK:1" });

    expect(onScan).toHaveBeenCalledWith("ICEBLINK:1");
  });

  it("reports a denied permission", () => {
    renderScanner({ granted: false });

    expect(screen.getByText("denied")).toBeOnTheScreen();
  });

  it("reads the permission again after a visit to the system settings", () => {
    const { refreshPermission } = renderScanner({ granted: false });

    AppState.addEventListener.mock.lastCall[1]("active");

    expect(refreshPermission).toHaveBeenCalled();
  });

  it("reports a camera that fails to start", () => {
    renderScanner({ granted: true });

    act(() => screen.UNSAFE_getByType(CameraView).props.onMountError({ message: "Camera in use" }));

    expect(screen.getByText("failed")).toBeOnTheScreen();
  });
});
