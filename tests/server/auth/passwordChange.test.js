import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  createApiClient,
  createTestVenue,
  requireSuccess,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const NEW_PASSWORD = "olive-wood-2027";

function changePassword(venue, fields) {
  const passwords = { currentPassword: venue.password, newPassword: NEW_PASSWORD, ...fields };
  return venue.getAccountClient().post("/auth/password", passwords);
}

function signIn({ email }, password) {
  return createApiClient(server).post("/auth/login", { email, password });
}

describe("after a password change", () => {
  async function createChangedVenue() {
    const venue = await createTestVenue(server);
    await requireSuccess(changePassword(venue));
    return venue;
  }

  test("the new password signs in", async () => {
    assert.equal((await signIn(await createChangedVenue(), NEW_PASSWORD)).status, 200);
  });

  test("the old password is refused", async () => {
    const venue = await createChangedVenue();

    assertError(await signIn(venue, venue.password), 401, "invalid_credentials");
  });

  test("an earlier account token is refused", async () => {
    const venue = await createChangedVenue();

    assertError(await venue.getAccountClient().get("/venue"), 401, "invalid_token");
  });

  test("a bound device reads the change in the activity log", async () => {
    const { manager } = await createChangedVenue();

    const { entries } = await requireSuccess(manager.get("/activity"));

    assert.equal(entries[0].action, "settings_password_changed");
  });
});

test("a wrong currentPassword is refused", async () => {
  const response = await changePassword(await createTestVenue(server), {
    currentPassword: "wrong",
  });

  assertError(response, 401, "invalid_credentials");
});

test("a newPassword of 7 characters is refused", async () => {
  const response = await changePassword(await createTestVenue(server), { newPassword: "1234567" });

  assertError(response, 400, "invalid_input");
});

test("ten wrong values of currentPassword limit further attempts", async () => {
  const venue = await createTestVenue(server);
  for (let index = 0; index < 10; index += 1) {
    await changePassword(venue, { currentPassword: "wrong" });
  }

  assertError(await changePassword(venue), 429, "rate_limited");
});
