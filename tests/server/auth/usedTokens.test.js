// The server caches a token's claims at its first use, so each test uses its token first.
import { describe, test } from "node:test";
import {
  assertError,
  createApiClient,
  createTestVenue,
  MINUTE_MS,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

describe("a used account token is refused", () => {
  async function createUsedAccount() {
    const venue = await createTestVenue(server);
    const account = venue.getAccountClient();
    await requireSuccess(account.get("/venue"));
    return { venue, account };
  }

  test("after it expires", async () => {
    const { account } = await createUsedAccount();

    server.clock.advanceTime(15 * MINUTE_MS);

    assertError(await account.get("/venue"), 401, "invalid_token");
  });

  test("after a password change", async () => {
    const { venue, account } = await createUsedAccount();
    const passwords = { currentPassword: venue.password, newPassword: "olive-wood-2027" };

    await requireSuccess(account.post("/auth/password", passwords));

    assertError(await account.get("/venue"), 401, "invalid_token");
  });
});

describe("a used device token is refused", () => {
  async function createVenueWithUsedManager() {
    const venue = await createTestVenue(server);
    await requireSuccess(venue.manager.get("/venue"));
    return venue;
  }

  for (const [description, invalidateToken] of [
    ["is revoked", ({ manager }) => manager.delete(`/devices/${manager.id}`)],
    ["signs out", ({ manager }) => manager.post("/auth/logout")],
    ["is bound again", (venue) => venue.bindDevice(venue.manager)],
  ]) {
    test(`after its device ${description}`, async () => {
      const venue = await createVenueWithUsedManager();

      await invalidateToken(venue);

      assertError(await venue.manager.get("/venue"), 401, "invalid_token");
    });
  }

  test("with the signature of another token", async () => {
    const { manager, stand } = await createVenueWithUsedManager();
    const [header, payload] = manager.token.split(".");
    const token = [header, payload, stand.token.split(".").at(-1)].join(".");

    const response = await createApiClient(server, { token }).get("/venue");

    assertError(response, 401, "invalid_token");
  });
});
