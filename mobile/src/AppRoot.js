import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useStore } from "zustand";
import KeyboardReaderInput from "./components/reader/KeyboardReaderInput.js";
import AppProviders from "./components/shell/AppProviders.js";
import ConfirmDialog from "./components/shell/ConfirmDialog.js";
import DownloadDialog from "./components/shell/DownloadDialog.js";
import CrashBoundary from "./components/shell/CrashBoundary.js";
import CrashNotice from "./components/shell/CrashNotice.js";
import { FONT_FILES } from "./constants/fontFiles.js";
import RootNavigator from "./navigation/RootNavigator.js";
import { getRuntime, retainRuntime } from "./runtime/sharedRuntime.js";

/** Starts the runtime, and renders the screens when fonts and the session are loaded. */
export default function AppRoot({ adapters }) {
  const runtime = getRuntime(adapters);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isRestored = useStore(runtime.sessionStore, (session) => session.isRestored);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => retainRuntime(runtime), [runtime]);

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [isReady, adapters]);

  if (!isReady) return null;
  return (
    <AppProviders runtime={runtime}>
      <CrashBoundary onError={adapters.crashReporter.captureException} fallback={<CrashNotice />}>
        <RootNavigator />
        <KeyboardReaderInput />
        <ConfirmDialog />
        <DownloadDialog />
      </CrashBoundary>
    </AppProviders>
  );
}
