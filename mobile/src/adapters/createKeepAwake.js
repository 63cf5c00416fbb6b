import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ignoreNativeError } from "./nativeErrors.js";

const KEEP_AWAKE_TAG = "naqra";

/** Ignores failures: on Android both native calls reject while no activity is attached. */
export function createKeepAwake() {
  return {
    activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreNativeError),
    deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreNativeError),
  };
}
