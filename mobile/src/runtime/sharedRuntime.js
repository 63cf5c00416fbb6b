import { createRuntime } from "./createRuntime.js";
import { startRuntime } from "./startRuntime.js";

// Android mounts the app again, in the same JavaScript context, when it recreates the activity. A
// second runtime would write the same file names as the first one's requests in flight.
const entriesByAdapters = new WeakMap();

/** Returns the one runtime of `adapters`, which the entry point creates once per context. */
export function getRuntime(adapters) {
  if (!entriesByAdapters.has(adapters)) {
    entriesByAdapters.set(adapters, { runtime: createRuntime(adapters), mountCount: 0 });
  }
  return entriesByAdapters.get(adapters).runtime;
}

/** Keeps the runtime started until each caller has called the returned function. */
export function retainRuntime(runtime) {
  const entry = entriesByAdapters.get(runtime.adapters);
  if (entry.mountCount === 0) entry.stopRuntime = startRuntime(runtime);
  entry.mountCount += 1;

  return function releaseRuntime() {
    entry.mountCount -= 1;
    if (entry.mountCount > 0) return;
    entry.stopRuntime();
    // The next activity may start hours later, so it asks for a PIN as a cold start does.
    const { lockDevice, endSetup } = runtime.sessionStore.getState();
    lockDevice();
    endSetup();
  };
}
