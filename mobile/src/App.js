import AppRoot from "./AppRoot.js";
import CrashBoundary from "./components/shell/CrashBoundary.js";
import StartupFailure from "./components/shell/StartupFailure.js";

/** `adapters` holds everything that touches the platform; see adapters/createNativeAdapters.js. */
export default function App({ adapters }) {
  return (
    <CrashBoundary
      onError={adapters.crashReporter.captureException}
      fallback={<StartupFailure adapters={adapters} />}
    >
      <AppRoot adapters={adapters} />
    </CrashBoundary>
  );
}
