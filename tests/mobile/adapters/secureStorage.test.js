import * as SecureStore from "expo-secure-store";
import { createSecureStorage } from "../../../mobile/src/adapters/createSecureStorage.js";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => {
      values.set(key, value);
    }),
    deleteItemAsync: async (key) => {
      values.delete(key);
    },
  };
});

const secureStorage = createSecureStorage();

test("getItem resolves to the stored value", async () => {
  await secureStorage.setItem("session", "token");

  expect(await secureStorage.getItem("session")).toBe("token");
});

test("getItem resolves to null after deleteItem", async () => {
  await secureStorage.setItem("session", "token");

  await secureStorage.deleteItem("session");

  expect(await secureStorage.getItem("session")).toBeNull();
});

test("setItem restricts the entry to this device", async () => {
  await secureStorage.setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("session", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
