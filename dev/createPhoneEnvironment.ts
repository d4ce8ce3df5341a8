import { createDeviceServices } from "../app/device/createDeviceServices";
import { deviceComponents } from "../app/device/deviceComponents";
import { createDevEnvironment, type DevEnvironment } from "./devEnvironment";

export function createPhoneEnvironment(): DevEnvironment {
  return createDevEnvironment(createDeviceServices(), deviceComponents);
}
