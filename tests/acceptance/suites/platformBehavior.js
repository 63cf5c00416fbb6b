import { inspect } from "node:util";
import { render } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import App from "../../../mobile/src/App.js";
import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  armCharge,
  chargeCard,
  device,
  dismissResult,
  getButton,
  killApp,
  listCharges,
  openEntrance,
  openMenuItem,
  openStand,
  openStandWithQueue,
  pressButton,
  pressHardwareBack,
  pressKeys,
  restartApp,
  restoreInternet,
  runUntilIdle,
  screen,
  setNetworkMode,
  tapCard,
  TEST_PIN,
  UNKNOWN_CARD,
} from "../support/index.js";

describeOnPlatform("android", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStand());
  });

  test("the back button disarms", async () => {
    await armCharge("1");

    await pressHardwareBack();
    await tapCard(card);

    expect(screen).toShow("Arm");
    expect(await listCharges(venue)).toEqual([]);
  });

  test("the back button is ignored while a request is in flight", async () => {
    device.transport.pauseResponses("/movements");
    await chargeCard(card, "1");

    await pressHardwareBack();

    expect(screen).toShow("One moment");
  });

  test("a response that follows a back button press opens Result", async () => {
    const resumeResponses = device.transport.pauseResponses("/movements");
    await chargeCard(card, "1");
    await pressHardwareBack();

    await runUntilIdle(resumeResponses);

    expect(screen).toShow("Charged");
  });

  test("the back button goes from Result to an empty Keypad", async () => {
    await chargeCard(card, "1");

    await pressHardwareBack();

    expect(getButton("Arm")).toBeDisabled();
  });

  test("the back button exits the app instead of bypassing PIN lock", async () => {
    const exitApp = jest.spyOn(BackHandler, "exitApp");
    await openMenuItem("Switch person");

    await pressHardwareBack();

    expect(screen).toShow("Enter your PIN");
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test("the back button goes from the PIN pad to the staff list", async () => {
    await venue.addStaffMember({ name: "Nour", role: "seller", standId: venue.stand.standId });
    await restartApp();
    await pressButton("Nour");

    await pressHardwareBack();

    expect(screen).toShow("Who is using this phone?");
  });
});

describe.each([
  ["a stand", openStand],
  ["the entrance", openEntrance],
])("keep-awake at %s", (_title, openRole) => {
  beforeEach(() => openRole());

  test("is active while the device is unlocked", () => {
    expect(device.adapters.keepAwake.isActive()).toBe(true);
  });

  test("is inactive after the device is locked", async () => {
    await openMenuItem("Switch person");

    expect(device.adapters.keepAwake.isActive()).toBe(false);
  });
});

describe("after an error in a screen", () => {
  const error = new Error("The haptics module is missing");
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStandWithQueue());
    jest.spyOn(device.adapters.haptics, "vibrate").mockImplementation(() => {
      throw error;
    });
    // React logs each error that a boundary catches.
    const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
    await chargeCard(card, "1");
    expect(logError.mock.calls[0]).toContain(error);
    logError.mockRestore();
  });

  test("the error is reported", () => {
    expect(device.adapters.crashReporter.errors).toEqual([error]);
  });

  test("the app offers a restart", async () => {
    await pressButton("Restart Naqra");

    expect(device.adapters.restartApp).toHaveBeenCalledTimes(1);
  });

  test("the queue is kept", async () => {
    await restartApp();
    await setNetworkMode("online");

    expect(await venue.getBalance(card)).toBe(5500);
  });
});

test("the app offers a restart when its storage cannot be opened", async () => {
  await openStand();
  killApp();
  const error = new Error("Input/output error");
  jest.spyOn(device.adapters.fileStorage, "readFile").mockImplementation(() => {
    throw error;
  });
  const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});

  // A new process has a new adapters object.
  render(<App adapters={{ ...device.adapters }} />);
  await pressButton("Restart Naqra");

  expect(logError.mock.calls[0]).toContain(error);
  expect(device.adapters.restartApp).toHaveBeenCalledTimes(1);
});

test("failed lookups, charges and PIN entries report no UID, PIN, amount or token", async () => {
  const { venue, card } = await openStand();
  for (const networkMode of ["online", "server_down"]) {
    await setNetworkMode(networkMode);
    await chargeCard(card, "87.654");
    await dismissResult();
    await restoreInternet();
    await setNetworkMode(networkMode);
    await pressButton("Check card");
    await tapCard(UNKNOWN_CARD);
    await pressButton("Back");
  }
  await openMenuItem("Switch person");
  // On a full disk, a PIN entry and a sync each report an exception.
  device.controls.setDiskFull(true);
  await pressKeys("918273");
  await venue.entrance.bookTopup(card, 87_654);
  await restoreInternet();

  const { errors } = device.adapters.crashReporter;
  const reportText = inspect(errors, { depth: null, showHidden: true, maxStringLength: null });
  const secrets = [
    card.uid,
    UNKNOWN_CARD.uid,
    "918273",
    TEST_PIN,
    "87654",
    "87.654",
    venue.stand.token,
  ];
  expect(errors.length).toBeGreaterThanOrEqual(2);
  expect(secrets.filter((secret) => reportText.includes(secret))).toEqual([]);
});
