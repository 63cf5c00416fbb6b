import { createFakeCrashReporter } from "../../../dev/fakes/createFakeCrashReporter.js";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createFakeSecureStorage } from "../../../dev/fakes/createFakeSecureStorage.js";
import { createOverlayStore } from "../../../mobile/src/stores/createOverlayStore.js";
import { createPreferencesStore } from "../../../mobile/src/stores/createPreferencesStore.js";
import { createSessionStore } from "../../../mobile/src/stores/createSessionStore.js";

let adapters, getState;

beforeEach(() => {
  adapters = {
    crashReporter: createFakeCrashReporter(),
    fileStorage: createFakeFileStorage(),
    secureStorage: createFakeSecureStorage(),
  };
});

describe("the session store", () => {
  const claims = { deviceId: "device-1", venueId: "venue-1", role: "stand" };
  const token = `header.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.signature`;

  async function restoreSession(adapterOverrides) {
    const store = createSessionStore({ ...adapters, ...adapterOverrides });
    await store.getState().restoreSession();
    return store.getState();
  }

  beforeEach(async () => {
    ({ getState } = createSessionStore(adapters));
    getState().setAccountToken("account-token");
    await getState().saveBinding({ token, standId: "stand-1", staffId: "staff-1" });
  });

  test("discards the account token when the device is bound", () => {
    expect(getState().accountToken).toBeNull();
  });

  test("restores the binding and the token, but no staff member", async () => {
    expect(await restoreSession()).toMatchObject({
      binding: { ...claims, standId: "stand-1" },
      deviceToken: token,
      staffId: null,
    });
  });

  test("ignores a token that the keychain kept across a reinstall", async () => {
    const session = await restoreSession({ fileStorage: createFakeFileStorage() });

    expect(session.deviceToken).toBeNull();
  });

  test("starts signed out when the keychain fails", async () => {
    const getItem = () => Promise.reject(new Error("The keychain is locked"));

    const session = await restoreSession({ secureStorage: { getItem } });

    expect(session).toMatchObject({ isRestored: true, deviceToken: null });
  });

  test("keeps the binding of a discarded token", async () => {
    getState().discardDeviceToken(token);

    expect(await restoreSession()).toMatchObject({ binding: claims, deviceToken: null });
  });

  test("keeps the current token when an earlier one is discarded", () => {
    getState().discardDeviceToken("earlier-token");

    expect(getState().deviceToken).toBe(token);
  });
});

test("the preferences store applies a change that a full disk cannot save", () => {
  ({ getState } = createPreferencesStore(adapters));
  adapters.fileStorage.setDiskFull(true);

  getState().savePreferences({ pinFailureStaffIds: ["staff-1"] });

  expect(getState().pinFailureStaffIds).toEqual(["staff-1"]);
});

describe("the overlay store", () => {
  beforeEach(() => {
    ({ getState } = createOverlayStore());
  });

  test("declines a confirmation that another one replaces", async () => {
    const firstConfirmation = getState().requestConfirmation({ title: "First" });
    const secondConfirmation = getState().requestConfirmation({ title: "Second" });

    getState().answerConfirmation(true);

    expect(await Promise.all([firstConfirmation, secondConfirmation])).toEqual([false, true]);
  });

  test("ignores a blur event that follows another field's focus event", () => {
    getState().focusField("password");

    getState().blurField("email");

    expect(getState().focusedFieldId).toBe("password");
  });
});
