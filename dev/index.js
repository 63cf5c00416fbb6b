import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import App from "../mobile/src/App.js";
import PreviewLayout from "./panel/PreviewLayout.js";
import { createBrowserDevice } from "./platform/createBrowserDevice.js";
import { createNativeDevice } from "./platform/createNativeDevice.js";

const createDevice = Platform.OS === "web" ? createBrowserDevice : createNativeDevice;
const { adapters, controls, isPanelVisible, AppFrame, onFrameChange } = createDevice({
  apiPort: process.env.EXPO_PUBLIC_API_PORT ?? 3000,
});

// For browser tests and the debugger console.
globalThis.naqraControls = controls;

function Root() {
  const app = (
    <AppFrame>
      <App adapters={adapters} />
    </AppFrame>
  );
  if (!isPanelVisible) return app;

  return (
    <PreviewLayout controls={controls} onFrameChange={onFrameChange}>
      {app}
    </PreviewLayout>
  );
}

registerRootComponent(Root);
