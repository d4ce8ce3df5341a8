import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createApp } from "../app/createApp";
import { createStores } from "../app/stores/createStores";
import { createBrowserEnvironment } from "./browser/createBrowserEnvironment";
import { createDevActions } from "./controls/createDevActions";
import { DevControls } from "./controls/DevControls";
import { createPhoneEnvironment } from "./createPhoneEnvironment";

const environment = Platform.OS === "web" ? createBrowserEnvironment() : createPhoneEnvironment();
const { services, components } = environment;
const stores = createStores(services);
const actions = createDevActions(environment, stores);
const App = createApp({ services, stores, components });

// Browser tests, screenshot scenarios and the debugger's console reach the app through this handle.
globalThis.iceblink = { ...environment, stores, actions };

registerRootComponent(function DevApp() {
  return (
    <>
      <App />
      <DevControls actions={actions} />
    </>
  );
});
