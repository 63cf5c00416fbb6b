import { render } from "@testing-library/react-native";
import App from "../../../mobile/src/App.js";
import { REQUEST_TIMEOUT_MS } from "../../../mobile/src/lib/createApiClient.js";
import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  advanceTime,
  chargeCard,
  device,
  openDashboard,
  openStand,
  openStandWithQueue,
  pressKeys,
  restoreInternet,
  runUntilIdle,
  screen,
  setNetworkMode,
  TEST_PIN,
} from "../support/index.js";

/** A new activity mounts the app again in the same JavaScript context. */
async function createActivity() {
  render(<App adapters={device.adapters} />);
  await runUntilIdle();
}

async function recreateActivity() {
  screen.unmount();
  await createActivity();
}

describeOnPlatform("android", () => {
  test("a charge in flight during activity recreation is shown and booked once", async () => {
    const { venue, card } = await openStand();
    await setNetworkMode("internet_down");
    await chargeCard(card, "3.5");
    await setNetworkMode("online");

    await recreateActivity();
    await advanceTime(REQUEST_TIMEOUT_MS);
    await restoreInternet();
    await pressKeys(TEST_PIN);

    expect(await venue.getBalance(card)).toBe(6500);
    expect(screen.getByText("Charged")).toBeOnTheScreen();
  });

  test("a sync in flight during activity recreation causes no file name collision", async () => {
    const { venue, card } = await openStand();
    await setNetworkMode("airplane");
    await venue.entrance.bookTopup(card, 5000);
    device.controls.setNetworkMode("online");

    await recreateActivity();
    await restoreInternet();

    expect(device.adapters.crashReporter.errors.map(({ cause }) => cause)).toEqual([]);
  });

  test("the queue is sent when the old activity ends after the new one starts", async () => {
    const { venue, card } = await openStandWithQueue();
    const { unmount: destroyOldActivity } = screen;
    await createActivity();

    destroyOldActivity();
    await restoreInternet();

    expect(await venue.getBalance(card)).toBe(6500);
  });

  test("a manager's device is locked after its activity ends", async () => {
    await openDashboard();

    await recreateActivity();

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
});
