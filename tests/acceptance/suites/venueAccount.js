import { Linking } from "react-native";
import {
  advanceTime,
  device,
  fillFields,
  findLostCard,
  launchApp,
  MINUTE_MS,
  openDashboard,
  openEntrance,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  runUntilIdle,
  screen,
  server,
  setNetworkMode,
  signIn,
  submitStandSetup,
  SYNC_INTERVAL_MS,
  tapCard,
} from "../support/index.js";

describe("a password change", () => {
  const NEW_PASSWORD = "olive-wood-2027";
  let venue;

  beforeEach(async () => {
    ({ venue } = await openDashboard());
    await pressButtons("Settings", "Change the password");
    await fillFields({
      Email: venue.email,
      Password: venue.password,
      "New password": NEW_PASSWORD,
      "Repeat the new password": NEW_PASSWORD,
    });
  });

  test("is saved on the server", async () => {
    await pressButton("Save");

    const credentials = { email: venue.email, password: NEW_PASSWORD };
    expect((await venue.stand.post("/auth/login", credentials)).status).toBe(200);
  });

  test("succeeds when it is retried after a lost response", async () => {
    const resumeResponses = device.transport.pauseResponses("/auth/password");
    await pressButton("Save");
    await advanceTime(10_000);
    await runUntilIdle(resumeResponses);

    await pressButton("Save");

    expect(screen).toShow("Password changed");
  });
});

test.each([
  ["Sign-in", () => launchApp()],
  ["Settings", () => openStand().then(() => openMenuItem("Settings"))],
])("%s opens the privacy policy in the app's language", async (_screenName, openScreen) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openScreen();

  await pressButton("Privacy policy");

  expect(openUrl).toHaveBeenLastCalledWith(`${device.adapters.apiUrl}/privacy?lang=en`);
});

test("Stand setup keeps its form when the account token expires", async () => {
  const venue = await server.createVenue();
  await launchApp();
  await signIn(venue);
  await pressButton("New stand");
  await advanceTime(16 * MINUTE_MS);
  await submitStandSetup({ standName: "Toys", pin: "246810" });

  await signIn(venue);
  await pressButton("Start selling");

  expect(screen).toShow("Toys", "Seller: Rania");
});

test("a saved setting shows although the next sync fails", async () => {
  await openDashboard();
  await pressButtons("Settings", "Card terms");
  await fillFields({ "Terms in English": "New terms" });
  device.transport.dropRequests("/sync");

  await pressButtons("Save", "Card terms");

  expect(screen.getByLabelText("Terms in English")).toHaveDisplayValue("New terms");
});

test("a sync that cannot be stored says that the phone is full", async () => {
  const { venue } = await openStand();
  await venue.changeSettings({ name: "Spring Market" });
  device.adapters.fileStorage.setDiskFull(true);

  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).toShow(/^The phone is full/);
});

test("sign-out warns about a replacement whose result is unknown", async () => {
  const { venue } = await openEntrance();
  await findLostCard("A-0001");
  await tapCard(await venue.addSpareCard());
  await setNetworkMode("responses_lost");
  await pressButton("Replace the card");
  await restartAndUnlock();
  await openMenuItem("Settings");

  await pressButton("Sign this phone out");

  expect(screen).toShow(/^A card replacement or return on this phone is unresolved/);
});
