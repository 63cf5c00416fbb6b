import RecordCell from "../../../mobile/src/components/lists/RecordCell.js";
import {
  advanceTime,
  fillFields,
  fillNewPin,
  killApp,
  launchApp,
  openHomeScreen,
  pressButton,
  pressButtons,
  pressKeys,
  restoreInternet,
  screen,
  server,
  setNetworkMode,
  SYNC_INTERVAL_MS,
  TEST_PIN,
} from "../support/index.js";

let venue;

async function launchStandDevice() {
  killApp();
  await launchApp({ binding: venue.stand });
}

beforeEach(async () => {
  venue = await server.createVenue();
  await venue.stand.syncOperations([], { remainingOperationCount: 3, appVersion: "1.2.3" });
  await openHomeScreen(venue.manager);
  await pressButton("Devices and staff");
});

test("a device is listed with its number, role, version, last use and queued count", () => {
  expect(screen).toShow(
    "Phone 3 · Mulled Drinks",
    "Stand · Test stand device · Version 1.2.3 Last used by Samir Last sync 15:00",
    "Waiting to send: 3",
  );
});

test("a revoked device loses access", async () => {
  await pressButtons(/^Phone 3/, "Revoke", "Revoke this phone");

  expect(screen).not.toShow(/Mulled Drinks/);
  const response = await venue.stand.get(`/stands/${venue.stand.standId}/today`);
  expect(response.status).toBe(401);
});

test("a device's label can be changed", async () => {
  await pressButton(/^Phone 3/);
  await fillFields({ "Phone's name": "Red case" });

  await pressButton("Save");

  expect(screen).toShow(/^Stand · Red case/);
});

test("a layout event of a row that has left the list is ignored", async () => {
  const lastCell = screen.UNSAFE_getAllByType(RecordCell).find(({ props }) => props.index === 2);
  const { onLayout } = lastCell.children[0].props;
  await venue.stand.post("/auth/logout", {});

  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen).not.toShow(/^Phone 3/);
  expect(() => onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } })).not.toThrow();
});

describe("Staff", () => {
  beforeEach(() => pressButton("Staff"));

  async function addSeller(pin) {
    await pressButtons("Add a person", /^Works at/, "Mulled Drinks");
    await fillFields({ Name: "Nour" });
    await fillNewPin(pin);
    await pressButton("Save");
  }

  test("adds a seller who can unlock the stand's device", async () => {
    await addSeller("135790");

    await launchStandDevice();
    await pressButton("Nour");
    await pressKeys("135790");

    expect(screen).toShow("Seller: Nour");
  });

  test("refuses a PIN that is in use at the stand", async () => {
    await venue.addStaffMember({ role: "seller", standId: venue.stand.standId, pin: "135790" });

    await addSeller("135790");

    expect(screen).toShow("Someone here already has this PIN. Choose another.");
  });

  test("explains that a disabled staff member has the PIN", async () => {
    await venue.manager.patch(`/staff/${venue.stand.staffId}`, { pin: "135790", active: false });

    await addSeller("135790");

    expect(screen).toShow(/^A disabled staff account still has this PIN/);
  });

  test.each([
    ["accepts the new PIN", "135790", "Seller: Samir"],
    ["refuses the old PIN", TEST_PIN, "Wrong PIN. Try again."],
  ])("resets a PIN, after which the device %s", async (_title, pin, expectedText) => {
    await pressButton("Samir");
    await fillNewPin("135790");
    await pressButton("Save");
    await launchStandDevice();

    await pressKeys(pin);

    expect(screen).toShow(expectedText);
  });

  test("disables a seller", async () => {
    await pressButtons("Samir", "Disable this person", "Disable");

    expect(screen).toShow("Samir", "Seller · Mulled Drinks", "Disabled");
  });

  test("saves a new name and PIN together with Enable", async () => {
    await pressButtons("Samir", "Disable this person", "Disable", "Samir");
    await fillFields({ Name: "Nour" });
    await fillNewPin("135790");
    await pressButton("Enable this person");
    await launchStandDevice();

    await pressKeys("135790");

    expect(screen).toShow("Seller: Nour");
  });

  test("restores a name whose change had no response", async () => {
    await pressButton("Samir");
    await fillFields({ Name: "Nour" });
    await setNetworkMode("responses_lost");
    await pressButton("Save");
    await restoreInternet();
    await fillFields({ Name: "Samir" });

    await pressButton("Save");

    const { staff } = (await venue.manager.get("/staff")).body;
    expect(staff.find(({ id }) => id === venue.stand.staffId).name).toBe("Samir");
  });

  test("warns about a name that is in use", async () => {
    await pressButton("Add a person");

    await fillFields({ Name: "samir" });

    expect(screen).toShow(/^Someone else \(Mulled Drinks\) has this name/);
  });

  test("refuses to disable the last manager", async () => {
    await pressButtons("Maha", "Disable this person", "Disable");

    expect(screen).toShow("The last organiser can't be disabled. Add another first.");
  });
});
