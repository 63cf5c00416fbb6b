import { PermissionsAndroid, Platform } from "react-native";

// Android 12 replaced the location permission with dedicated Bluetooth permissions.
const ANDROID_12_API_LEVEL = 31;

/** iOS prompts when BleManager is first constructed, and reports denial as a Bluetooth state. */
export async function requestScanPermission() {
  if (Platform.OS !== "android") {
    return true;
  }
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const permissions =
    Platform.Version >= ANDROID_12_API_LEVEL
      ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
      : [ACCESS_FINE_LOCATION];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((name) => results[name] === PermissionsAndroid.RESULTS.GRANTED);
}

/** Never prompts. */
export async function hasConnectPermission() {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) {
    return true;
  }
  return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}
