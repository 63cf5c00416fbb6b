import { Paths } from "expo-file-system";
import { Platform } from "react-native";

/** Mirrors mobile/modules/durable-storage. Only its Swift module has `excludeFromBackup`. */
export const durableStorageModule = {
  flushPath: jest.fn((uri) => {
    if (!Paths.info(uri).exists) throw new Error(`open failed: ENOENT: ${uri}`);
  }),
  ...(Platform.OS === "ios" && { excludeFromBackup: jest.fn(async () => {}) }),
};

// requireNativeModule reads this registry, which the native runtime fills on a device.
globalThis.expo.modules.DurableStorage = durableStorageModule;
