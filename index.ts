import { registerRootComponent } from "expo";

import { createApp } from "./app/createApp";
import { createDeviceServices } from "./app/device/createDeviceServices";
import { deviceComponents } from "./app/device/deviceComponents";
import { defineBackgroundPositionTask } from "./app/device/expoPositionSource";
import { createStores } from "./app/stores/createStores";

const services = createDeviceServices();
const stores = createStores(services);

defineBackgroundPositionTask(stores.receiveBackgroundFixes);
registerRootComponent(createApp({ services, stores, components: deviceComponents }));
