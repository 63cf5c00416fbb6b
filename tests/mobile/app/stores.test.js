import { createFakeCrashReporter } from "../../../dev/fakes/createFakeCrashReporter.js";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createFakeSecureStorage } from "../../../dev/fakes/createFakeSecureStorage.js";
import { createOverlayStore } from "../../../mobile/src/stores/createOverlayStore.js";
import { createPreferencesStore } from "../../../mobile/src/stores/createPreferencesStore.js";
import { createSaleStore } from "../../../mobile/src/stores/createSaleStore.js";
import { createSessionStore } from "../../../mobile/src/stores/createSessionStore.js";
import { BACKSPACE_KEY } from "../../../mobile/src/utils/amountInput.js";

let adapters, getState;

beforeEach(() => {
  adapters = {
    crashReporter: createFakeCrashReporter(),
    fileStorage: createFakeFileStorage(),
    secureStorage: createFakeSecureStorage(),
  };
});

describe("the sale store", () => {
  const operation = { id: "charge-1", type: "charge", amountMinor: 5000 };
  const tea = { name: "Tea", amountMinor: 1250 };

  beforeEach(() => {
    ({ getState } = createSaleStore());
    getState().pressKey("5", 3);
  });

  test("returns an armed charge once", () => {
    getState().armCharge({ amountMinor: 5000 });

    expect(getState().takeArmedCharge()).toEqual({ amountMinor: 5000 });
    expect(getState().takeArmedCharge()).toBeNull();
  });

  test("deletes typed digits before the last item", () => {
    getState().addItem(tea);
    getState().addItem({ name: "Cake", amountMinor: 2000 });

    getState().pressKey(BACKSPACE_KEY, 3);
    getState().pressKey(BACKSPACE_KEY, 3);

    expect(getState().draft).toMatchObject({ amountText: "", items: [tea] });
  });

  describe("after a charge", () => {
    beforeEach(() => getState().recordResult({ operation, errorCode: null }, 1000));

    test("clears the draft", () => {
      expect(getState().draft).toEqual({ amountText: "", items: [], note: "" });
    });

    test("ends the undo window 60 s after the operation's creation", () => {
      expect(getState().undoWindow).toEqual({ operation, expiresAtMs: 61_000 });
    });

    test.each([null, "already_compensated", "undo_expired"])(
      "closes the undo window on an undo with errorCode %s",
      (errorCode) => {
        getState().recordResult({ operation: { type: "undo" }, errorCode }, 2000);

        expect(getState().undoWindow).toBeNull();
      },
    );

    test.each([
      ["undo", "storage_failed"],
      ["charge", "short_balance"],
    ])("keeps the undo window when the next %s fails with %s", (type, errorCode) => {
      getState().recordResult({ operation: { type }, errorCode }, 2000);

      expect(getState().undoWindow).toEqual({ operation, expiresAtMs: 61_000 });
    });
  });

  describe("after a refused charge", () => {
    beforeEach(() => getState().recordResult({ operation, errorCode: "card_on_hold" }, 1000));

    test("keeps the amount for another card", () => {
      expect(getState().draft.amountText).toBe("5");
    });

    test("starts a new amount at the next key", () => {
      getState().pressKey("2", 3);

      expect(getState().draft.amountText).toBe("2");
    });

    test("starts a new amount at the next price button", () => {
      getState().addItem(tea);

      expect(getState().draft).toMatchObject({ amountText: "", items: [tea] });
    });
  });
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

  getState().savePreferences({ pinFailureCount: 5 });

  expect(getState().pinFailureCount).toBe(5);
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
