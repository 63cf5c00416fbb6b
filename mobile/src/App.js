import AppRoot from "./AppRoot.js";
import CrashBoundary from "./components/shell/CrashBoundary.js";
import StartupFailure from "./components/shell/StartupFailure.js";

/**
 * `adapters` holds everything that touches the platform; see adapters/createNativeAdapters.js.
 * `onLanguageChange(language)` is optional, and is also called at the start.
 */
export default function App({ adapters, onLanguageChange }) {
  return (
    <CrashBoundary
      onError={adapters.crashReporter.captureException}
      fallback={<StartupFailure adapters={adapters} />}
    >
      <AppRoot adapters={adapters} onLanguageChange={onLanguageChange} />
    </CrashBoundary>
  );
}
