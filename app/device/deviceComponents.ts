import type { DeviceComponents } from "../types/deviceComponents";
import { NativeDateTimePicker } from "./NativeDateTimePicker";

export const deviceComponents: DeviceComponents = {
  DateTimePicker: NativeDateTimePicker,
};
