import { Linking, NativeModules, Platform } from "react-native";
import {
  UID,
  flushPromises,
  foregroundApp,
  registerCardReaderHooks,
  startCardReader,
} from "../support/cardReaderHarness.js";
import { describeOnPlatform } from "../support/describeOnPlatform.js";
import { nfcMock } from "../support/nfcModuleMock.js";

registerCardReaderHooks();

async function readTag(tag) {
  const { cardReader, reads } = await startCardReader();
  cardReader.startSession({ message: "3.500 JD" });
  await flushPromises();
  nfcMock.tapTag(tag);
  await flushPromises();
  return reads;
}

test("starts ready, requiring a session only on iOS", async () => {
  const { cardReader } = await startCardReader();

  expect(cardReader.getState()).toEqual({
    nfcStatus: "ready",
    requiresSession: Platform.OS === "ios",
    externalStatus: "none",
    isKeyboardMode: false,
    restingUid: null,
  });
});

test("reports unsupported without NFC hardware", async () => {
  nfcMock.isSupported = false;

  const { cardReader } = await startCardReader();

  expect(cardReader.getState().nfcStatus).toBe("unsupported");
});

test("start rethrows a programming error instead of reporting an NFC status", async () => {
  jest.spyOn(NativeModules.NfcManager, "isSupported").mockImplementation(() => {
    throw new TypeError("callback is not a function");
  });

  await expect(startCardReader()).rejects.toThrow(TypeError);
});

test("returns the same state object while no field changes", async () => {
  const { cardReader } = await startCardReader();
  const state = cardReader.getState();

  await foregroundApp();

  expect(cardReader.getState()).toBe(state);
});

test("delivers the UID of an NTAG card", async () => {
  expect(await readTag({ id: UID })).toEqual([{ uid: UID, isExternal: false }]);
});

test("marks the read of an ISO-DEP card", async () => {
  const tag = Platform.select({
    android: { id: "1A2B3C04", techTypes: ["android.nfc.tech.IsoDep", "android.nfc.tech.NfcA"] },
    ios: { id: "1A2B3C04", tech: "IsoDep" },
  });

  expect(await readTag(tag)).toEqual([{ uid: "1A2B3C04", isExternal: false, isIsoDep: true }]);
});

test("delivers the same ISO 15693 UID on both platforms", async () => {
  const tag = Platform.select({
    android: { id: "AD3C117E000104E0", techTypes: ["android.nfc.tech.NfcV"] },
    ios: { id: "E00401007E113CAD", tech: "iso15693" },
  });

  expect(await readTag(tag)).toEqual([{ uid: "E00401007E113CAD", isExternal: false }]);
});

test("delivers a random UID unchanged", async () => {
  expect(await readTag({ id: "08A1B2C3" })).toEqual([{ uid: "08A1B2C3", isExternal: false }]);
});

test("delivers unreadable_card for a tag without an id", async () => {
  expect(await readTag({})).toEqual([{ errorCode: "unreadable_card", isExternal: false }]);
});

test("openNfcSettings opens system settings on Android only", async () => {
  const { cardReader } = await startCardReader();

  await cardReader.openNfcSettings();

  expect(nfcMock.settingsOpenCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test("openAppSettings opens the app's system settings", async () => {
  jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const { cardReader } = await startCardReader();

  await cardReader.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describeOnPlatform("android", () => {
  test("registers reader mode for NFC-A and NFC-V without NDEF checks or sounds", async () => {
    await startCardReader();

    expect(nfcMock.readerModeOptions).toMatchObject({
      isReaderModeEnabled: true,
      readerModeFlags: 0x189,
    });
  });

  test("debounces a card that is detected twice", async () => {
    const { reads } = await startCardReader();

    nfcMock.tapTag({ id: UID });
    nfcMock.tapTag({ id: UID });

    expect(reads).toEqual([{ uid: UID, isExternal: false }]);
  });

  test("keeps reading after stopSession", async () => {
    const { cardReader, reads } = await startCardReader();

    cardReader.stopSession();
    nfcMock.tapTag({ id: UID });

    expect(reads).toEqual([{ uid: UID, isExternal: false }]);
  });

  test("reports off when NFC is disabled at launch", async () => {
    nfcMock.isEnabled = false;

    const { cardReader } = await startCardReader();

    expect(cardReader.getState().nfcStatus).toBe("off");
  });

  test("notifies state subscribers when NFC is switched off and on", async () => {
    const { cardReader } = await startCardReader();
    const statuses = [];
    cardReader.subscribeToState(({ nfcStatus }) => statuses.push(nfcStatus));

    nfcMock.setEnabled(false);
    nfcMock.setEnabled(true);
    await flushPromises();

    expect(statuses).toEqual(["off", "ready"]);
  });

  test("registers again when NFC is switched on", async () => {
    nfcMock.isEnabled = false;
    const { reads } = await startCardReader();

    nfcMock.setEnabled(true);
    await flushPromises();
    nfcMock.tapTag({ id: UID });

    expect(reads).toEqual([{ uid: UID, isExternal: false }]);
  });

  test("registers again on foreground after the activity is recreated", async () => {
    const { reads } = await startCardReader();

    nfcMock.recreateActivity();
    await foregroundApp();
    nfcMock.tapTag({ id: UID });

    expect(reads).toEqual([{ uid: UID, isExternal: false }]);
  });

  test("recovers on foreground when start ran without an activity", async () => {
    nfcMock.hasActivity = false;
    const { cardReader } = await startCardReader();

    nfcMock.recreateActivity();
    await foregroundApp();

    expect(cardReader.getState().nfcStatus).toBe("ready");
  });
});
