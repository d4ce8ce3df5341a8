import type { DeviceComponents } from "../types/deviceComponents";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { NativeQrScanner } from "./NativeQrScanner";

export const deviceComponents: DeviceComponents = {
  DateTimePicker: NativeDateTimePicker,
  QrScanner: NativeQrScanner,
};
