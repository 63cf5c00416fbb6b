import axios from "axios";
import appConfig from "../../mobile/app.json";
import { createFakeAdapters } from "../fakes/createFakeAdapters.js";
import BrowserAppFrame, { setLayoutDirection } from "./BrowserAppFrame.js";
import { confineModalsToFrame } from "./confineModalsToFrame.js";
import { createBrowserDocumentPicker } from "./createBrowserDocumentPicker.js";
import { createBrowserSharing } from "./createBrowserSharing.js";
import { createSessionStorageMap } from "./createSessionStorageMap.js";
import { matchNativeTextStyles } from "./matchNativeTextStyles.js";

/** A browser cannot set WebSocket headers, so the development server reads a query parameter. */
function createWebSocket({ url, token }) {
  const socketUrl = new URL(url);
  socketUrl.searchParams.set("token", token);
  return new WebSocket(socketUrl);
}

/** The page accepts `?panel=off`, which hides the panel, and `?apiPort=`, which selects a server. */
export function createBrowserDevice({ apiPort }) {
  matchNativeTextStyles();
  const parameters = new URLSearchParams(location.search);
  const controlStorage = createSessionStorageMap("controls");

  const { adapters, controls } = createFakeAdapters({
    apiUrl: `http://${location.hostname}:${Number(parameters.get("apiPort") ?? apiPort)}`,
    createHttpClient: (config) => axios.create(config),
    createWebSocket,
    files: createSessionStorageMap("files"),
    secureItems: createSessionStorageMap("secureItems"),
    systemPicker: createBrowserDocumentPicker(),
    settings: JSON.parse(controlStorage.get("settings") ?? "{}"),
    // On the web, expo-constants keeps an outdated version until Metro's cache is cleared.
    appVersion: appConfig.expo.version,
    setLayoutDirection,
    sharing: createBrowserSharing(),
    restartApp: async () => location.reload(),
  });
  controls.subscribeToSettings((settings) =>
    controlStorage.set("settings", JSON.stringify(settings)),
  );

  return {
    adapters,
    controls,
    isPanelVisible: parameters.get("panel") !== "off",
    AppFrame: BrowserAppFrame,
    onFrameChange: confineModalsToFrame,
  };
}
