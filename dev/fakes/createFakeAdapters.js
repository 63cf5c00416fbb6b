import { createControls } from "./createControls.js";
import { createFakeCardReader } from "./createFakeCardReader.js";
import { createFakeCrashReporter } from "./createFakeCrashReporter.js";
import { createFakeCrypto } from "./createFakeCrypto.js";
import { createFakeDocumentPicker } from "./createFakeDocumentPicker.js";
import { createFakeFileStorage } from "./createFakeFileStorage.js";
import { createFakeHaptics } from "./createFakeHaptics.js";
import { createFakeKeepAwake } from "./createFakeKeepAwake.js";
import { createFakeNetwork } from "./createFakeNetwork.js";
import { createFakeSecureStorage } from "./createFakeSecureStorage.js";
import { createFakeSharing } from "./createFakeSharing.js";
import { createFakeSounds } from "./createFakeSounds.js";

/**
 * Returns the `adapters` prop of App for one device, and the `controls` that script them.
 *
 * `apiUrl`, `createHttpClient` and `createWebSocket` are required, and reach a real server. Reusing
 * `files` and `secureItems` models a restart of the same device. `settings` are the initial
 * settings of `controls`. Any other option replaces the adapter of that name.
 */
export function createFakeAdapters({
  apiUrl,
  createHttpClient,
  createWebSocket,
  files,
  secureItems,
  systemPicker,
  settings,
  restartApp = async () => {},
  ...adapterOverrides
}) {
  const cardReader = createFakeCardReader();
  const network = createFakeNetwork({ createHttpClient, createWebSocket });
  const fileStorage = createFakeFileStorage(files);
  const documentPicker = createFakeDocumentPicker(systemPicker);

  return {
    controls: createControls(
      { cardReader, network, fileStorage, documentPicker, restartApp },
      settings,
    ),
    adapters: {
      apiUrl,
      appVersion: "1.1.0",
      deviceName: null,
      clock: { now: () => Date.now() },
      uptimeClock: { now: () => performance.now() },
      createHttpClient: network.createHttpClient,
      createWebSocket: network.createWebSocket,
      cardReader,
      crashReporter: createFakeCrashReporter(),
      crypto: createFakeCrypto(),
      documentPicker,
      fileStorage,
      haptics: createFakeHaptics(),
      keepAwake: createFakeKeepAwake(),
      networkStatus: network.networkStatus,
      secureStorage: createFakeSecureStorage(secureItems),
      setColorScheme() {},
      setLayoutDirection() {},
      sharing: createFakeSharing(),
      sounds: createFakeSounds(),
      splashScreen: { hide() {} },
      restartApp,
      ...adapterOverrides,
    },
  };
}
