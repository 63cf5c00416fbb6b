import { randomUUID } from "node:crypto";
import {
  device,
  fillFields,
  killApp,
  launchApp,
  listScreenTexts,
  openHomeScreen,
  pressButton,
  pressButtons,
  restartApp,
  screen,
  server,
  setNetworkMode,
  setTime,
  submitStandSetup,
} from "../support/index.js";

let venue;

beforeEach(async () => {
  venue = await server.createVenue();
});

async function createCode({ role, standId }) {
  return (await venue.manager.post("/pairing-codes", { id: randomUUID(), role, standId })).body;
}

async function enterCode(code) {
  await launchApp();
  await pressButton("I have a pairing code");
  await fillFields({ "Pairing code": code });
  await pressButton("Pair this phone");
}

test("a shared code binds a device to its stand, ignoring case and spaces", async () => {
  await openHomeScreen(venue.manager);
  await pressButtons("Pairing codes", "New pairing code", "Mulled Drinks", "Share the code");
  const code = device.adapters.sharing.sharedTexts[0].slice(-8).toLowerCase();
  killApp();

  await enterCode(`${code.slice(0, 4)} ${code.slice(4)}`);

  expect(screen).toShow("Mulled Drinks", "Phone 4 · Winter Market", "Samir", "Enter your PIN");
});

test("the whole shared message is accepted as the code", async () => {
  await openHomeScreen(venue.manager);
  await pressButtons("Pairing codes", "New pairing code", "Mulled Drinks", "Share the code");
  const [message] = device.adapters.sharing.sharedTexts;
  killApp();

  await enterCode(message);

  expect(screen).toShow("Mulled Drinks", "Phone 4 · Winter Market", "Samir", "Enter your PIN");
});

test("an entrance code opens the entrance's PIN lock", async () => {
  const { code } = await createCode(venue.entrance);

  await enterCode(code);

  expect(screen).toShow("Entrance", "Phone 4 · Winter Market", "Elias");
});

test("a code for a new stand continues to Stand setup, then Keypad", async () => {
  const { code } = await createCode({ role: "stand", standId: null });

  await enterCode(code);
  await submitStandSetup({ standName: "Toys", pin: "246810" });

  expect(screen).toShow("Toys", "Seller: Rania");
});

describe("after the response to a new stand's code is lost", () => {
  let code;

  async function enterCodeAgain() {
    await pressButton("I have a pairing code");
    await fillFields({ "Pairing code": code });
    await pressButton("Pair this phone");
    await submitStandSetup({ standName: "Toys", pin: "246810" });
  }

  beforeEach(async () => {
    ({ code } = await createCode({ role: "stand", standId: null }));
    await enterCode(code);
    await setNetworkMode("responses_lost");
    await submitStandSetup({ standName: "Toys", pin: "246810" });
    await setNetworkMode("online");
  });

  test("a corrected retry says which values apply", async () => {
    await submitStandSetup({ standName: "Games", pin: "135790" });

    expect(screen).toShow(
      /This phone is for Toys, and Rania unlocks it with the PIN you entered first/,
    );
  });

  test("the code still works after Back", async () => {
    await pressButtons("Back", "Back");

    await enterCodeAgain();

    expect(screen).toShow("Toys", "Seller: Rania");
  });

  test("the code still works after a restart", async () => {
    await restartApp();

    await enterCodeAgain();

    expect(screen).toShow("Toys", "Seller: Rania");
  });
});

test("revoking a code that was just used names its device", async () => {
  const { code } = await createCode(venue.stand);
  await openHomeScreen(venue.manager);
  await pressButtons("Pairing codes", "Revoke");
  const redemption = { code, deviceId: randomUUID(), label: "iPhone", appVersion: "1.1.0" };
  await venue.stand.post("/pairing-codes/redeem", redemption);

  await pressButton("Revoke the code");

  expect(screen).toShow("Already used · Phone 4 · iPhone");
  expect(screen).toShow(/^Already used: this code has paired/);
});

test("no code is offered for the manager role", async () => {
  await openHomeScreen(venue.manager);

  await pressButtons("Pairing codes", "New pairing code");

  expect(listScreenTexts().slice(2).sort()).toEqual(["Main Gate", "Mulled Drinks", "New stand"]);
});

test("a code of 7 characters is refused", async () => {
  await enterCode("ABCDEFG");

  expect(screen).toShow("The code has 8 letters and digits.");
});

test.each([
  {
    state: "used",
    async invalidateCode(code) {
      await enterCode(code);
      killApp();
    },
  },
  {
    state: "revoked",
    async invalidateCode() {
      await openHomeScreen(venue.manager);
      await pressButtons("Pairing codes", "Revoke", "Revoke the code");
      killApp();
    },
  },
  { state: "over 24 hours old", invalidateCode: () => setTime("2027-01-08T12:00:01Z") },
])("a code that is $state is refused", async ({ invalidateCode }) => {
  const { code } = await createCode(venue.stand);
  await invalidateCode(code);

  await enterCode(code);

  expect(screen).toShow(/^This code is wrong, used or expired/);
});
