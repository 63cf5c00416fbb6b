import {
  advanceTime,
  device,
  fillFields,
  fillNewPin,
  getButton,
  launchApp,
  listScreenTexts,
  MINUTE_MS,
  openMenuItem,
  openStand,
  openStandWithQueue,
  pressButton,
  pressButtons,
  pressKeys,
  restartApp,
  screen,
  server,
  suspendApp,
  SYNC_INTERVAL_MS,
  TEST_PIN,
} from "../support/index.js";

const WRONG_PIN = "000000";

async function openPinLock(role = "stand") {
  const venue = await server.createVenue();
  await launchApp({ binding: venue[role] });
  return venue;
}

async function enterWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await pressKeys(WRONG_PIN);
}

async function failPinEntry(attemptCount) {
  await openPinLock();
  await enterWrongPins(attemptCount);
}

test("a cold start shows PIN lock", async () => {
  await openStand();

  await restartApp();

  expect(screen).toShow("Samir", "Enter your PIN");
});

test("Switch person lists only this stand's staff", async () => {
  const { venue } = await openStand();
  await venue.addStaffMember({ name: "Nour", role: "seller", standId: venue.stand.standId });
  await advanceTime(SYNC_INTERVAL_MS);

  await openMenuItem("Switch person");

  expect(listScreenTexts().slice(2).sort()).toEqual([
    "Nour",
    "Samir",
    "Sign out",
    "Who is using this phone?",
  ]);
});

test("typed digits are masked", async () => {
  await openPinLock();

  await pressKeys("73");

  expect(screen).toShow("Samir", "Enter your PIN");
});

test("the toggle reveals the typed digits", async () => {
  await openPinLock();
  await pressKeys("73");

  await pressButton("Show PIN");

  expect(screen).toShow("Samir", "7", "3", "Enter your PIN");
});

test("four wrong PINs cause no lockout", async () => {
  await failPinEntry(4);

  expect(screen).toShow("Wrong PIN. Try again.");
});

test("the correct PIN unlocks after four wrong ones", async () => {
  await failPinEntry(4);

  await pressKeys(TEST_PIN);

  expect(screen).toShow("Arm");
});

test("five wrong PINs lock the pad, also after a restart", async () => {
  await failPinEntry(5);
  await advanceTime(20_000);

  await restartApp();
  await pressKeys(TEST_PIN);

  expect(screen).toShow("Five wrong PINs. Try again in 0:40");
});

test("a restart does not reset the count of wrong PINs", async () => {
  await failPinEntry(4);

  await restartApp();
  await pressKeys(WRONG_PIN);

  expect(screen).toShow("Five wrong PINs. Try again in 1:00");
});

test("another staff member's correct PIN does not clear the wrong ones", async () => {
  const venue = await server.createVenue();
  await venue.addStaffMember({ role: "seller", standId: venue.stand.standId, pin: "246802" });
  await launchApp({ binding: venue.stand });
  await pressButton("Samir");
  await enterWrongPins(4);
  await pressButtons("Back", "Nour");
  await pressKeys("246802");
  await openMenuItem("Switch person");

  await pressButton("Samir");
  await pressKeys(WRONG_PIN);

  expect(screen).toShow("Five wrong PINs. Try again in 1:00");
});

test("a reset of the signed-in staff member's PIN locks the device at its next sync", async () => {
  const { venue } = await openStand();
  await venue.manager.patch(`/staff/${venue.stand.staffId}`, { pin: "135790" });

  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).toShow("Enter your PIN");
});

describe("sign-out from PIN lock", () => {
  async function signOut({ email, password }) {
    await pressButton("Sign out");
    await fillFields({ Email: email, Password: password });
    await pressButtons("Sign this phone out", "Sign out");
  }

  test("works with the venue password", async () => {
    await signOut(await openPinLock());

    expect(screen).toShow("Sign in with the venue account");
  });

  test("removes the device from the manager's list", async () => {
    const venue = await openPinLock();

    await signOut(venue);

    const { devices } = (await venue.manager.get("/devices")).body;
    expect(devices.map(({ role }) => role).sort()).toEqual(["entrance", "manager"]);
  });

  test("is refused for another venue's account", async () => {
    await openPinLock();

    await signOut(await server.createVenue());

    expect(screen).toShow("The email or password is wrong.");
  });

  test("waits for the queue", async () => {
    await openStandWithQueue();
    await restartApp();

    await pressButton("Sign out");

    expect(getButton("Sign this phone out")).toBeDisabled();
  });
});

test("the lockout ends after 60 s", async () => {
  await failPinEntry(5);

  await advanceTime(60_000);
  await pressKeys(TEST_PIN);

  expect(screen).toShow("Arm");
});

test("the pad accepts another attempt after hashing fails", async () => {
  await openPinLock();
  jest.spyOn(device.adapters.crypto, "sha256").mockRejectedValueOnce(new Error("Digest failed"));
  await pressKeys(TEST_PIN);

  await pressKeys(TEST_PIN);

  expect(screen).toShow("Arm");
});

test.each([
  { role: "manager", durationMs: 5 * MINUTE_MS, expectedText: "Enter your PIN" },
  { role: "manager", durationMs: 5 * MINUTE_MS - 1000, expectedText: "Manage" },
  { role: "stand", durationMs: 30 * MINUTE_MS, expectedText: "Arm" },
])("a $role device shows $expectedText after $durationMs ms in the background", async (row) => {
  await openPinLock(row.role);
  await pressKeys(TEST_PIN);

  await suspendApp(row.durationMs);

  expect(screen).toShow(row.expectedText);
});

describe("a forgotten manager PIN", () => {
  async function resetPin({ email, password }) {
    await pressButton("I forgot my PIN");
    await fillFields({ Email: email, Password: password });
    await fillNewPin("135790");
    await pressButton("Save");
  }

  test("is reset with the venue password", async () => {
    await resetPin(await openPinLock("manager"));

    await pressKeys("135790");

    expect(screen).toShow("Manage");
  });

  test("is reset on the device although the next sync fails", async () => {
    const venue = await openPinLock("manager");
    device.transport.dropRequests("/sync");
    await resetPin(venue);

    await pressKeys("135790");

    expect(screen).toShow("Manage");
  });

  test("is not reset with another venue's account", async () => {
    await openPinLock("manager");

    await resetPin(await server.createVenue());

    expect(screen).toShow("The email or password is wrong.");
  });
});
