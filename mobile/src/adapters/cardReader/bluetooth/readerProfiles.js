import { acr1555uProfile } from "./acr1555uProfile.js";
import { nordicUartProfile } from "./nordicUartProfile.js";

/**
 * A profile has a lower-case `serviceUuid`, a `defaultName`, an optional `namePattern`, and
 * `readCards({ connection, onReady, onDetection, onRestingCard, onEmptyField })`, which rejects when
 * the reader stops responding.
 */
export const READER_PROFILES = { acr1555u: acr1555uProfile, nordic_uart: nordicUartProfile };

export function hasService(device, serviceUuid) {
  return (device.serviceUUIDs ?? []).some((uuid) => uuid.toLowerCase() === serviceUuid);
}

/** Returns `{ id, name, profile }` for a scanned device, or null when no profile matches. */
export function identifyReader(device) {
  const name = device.localName || device.name || "";
  for (const [profile, definition] of Object.entries(READER_PROFILES)) {
    if (hasService(device, definition.serviceUuid) || definition.namePattern?.test(name)) {
      return { id: device.id, name: name || definition.defaultName, profile };
    }
  }
  return null;
}
