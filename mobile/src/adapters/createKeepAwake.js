import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ignoreNativeError } from "./nativeErrors.js";

const DEFAULT_TAG = "naqra";

/** Ignores failures: on Android both native calls reject while no activity is attached. */
export function createKeepAwake() {
  return {
    activate: (tag = DEFAULT_TAG) => activateKeepAwakeAsync(tag).catch(ignoreNativeError),
    deactivate: (tag = DEFAULT_TAG) => deactivateKeepAwake(tag).catch(ignoreNativeError),
  };
}
