import { I18nManager } from "react-native";
import {
  advanceTime,
  device,
  fillFields,
  fillNewPin,
  getInheritedStyle,
  launchApp,
  MINUTE_MS,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  restartApp,
  screen,
  server,
  setNetworkMode,
  signIn,
  submitStandSetup,
} from "../support/index.js";

async function openSignIn() {
  const venue = await server.createVenue();
  await launchApp();
  return venue;
}

async function openStandSetup() {
  await signIn(await openSignIn());
  await pressButton("New stand");
}

test("the first launch is in Arabic and right-to-left", async () => {
  const forceRTL = jest.spyOn(I18nManager, "forceRTL");

  await launchApp({ preferences: {} });

  expect(getInheritedStyle("تسجيل الدخول", "direction")).toBe("rtl");
  expect(forceRTL).toHaveBeenLastCalledWith(true);
});

test("a wrong password is refused", async () => {
  const { email } = await openSignIn();

  await signIn({ email, password: "another-password" });

  expect(screen).toShow("The email or password is wrong.");
});

test("an account without a venue is refused", async () => {
  const venue = await openSignIn();
  await server.unlinkAccount(venue.email);

  await signIn(venue);

  expect(screen).toShow(/^No venue is linked to this account/);
});

describe("an offline sign-in", () => {
  beforeEach(async () => {
    const venue = await openSignIn();
    await setNetworkMode("airplane");
    await signIn(venue);
  });

  test("shows a connection error", () => {
    expect(screen).toShow(/^This needs a connection/);
  });

  test("succeeds when it is retried online", async () => {
    await setNetworkMode("online");
    await pressButton("Try again");

    expect(screen).toShow("What is this phone for?", "Winter Market");
  });
});

test("a device that was offline before setup is online after it", async () => {
  const venue = await openSignIn();
  await setNetworkMode("airplane");
  await setNetworkMode("online");

  await signIn(venue);
  await pressButton("Mulled Drinks");

  expect(screen).toShow("Samir", "Enter your PIN");
  expect(screen).not.toShow(/^Offline/);
});

describe.each([
  { label: "Password", openForm: launchApp },
  { label: "PIN (6 digits)", openForm: openStandSetup },
  { label: "Repeat the PIN", openForm: openStandSetup },
])("the $label field", ({ label, openForm }) => {
  test.each([
    { title: "is masked by default", buttonNames: [], isMasked: true },
    { title: "is revealed by Show", buttonNames: [`Show ${label}`], isMasked: false },
    { title: "is masked by Hide", buttonNames: [`Show ${label}`, `Hide ${label}`], isMasked: true },
  ])("$title", async ({ buttonNames, isMasked }) => {
    await openForm();

    await pressButtons(...buttonNames);

    expect(screen.getByLabelText(label)).toHaveProp("secureTextEntry", isMasked);
  });
});

test("Stand setup refuses two different PINs", async () => {
  await openStandSetup();

  await fillFields({ "PIN (6 digits)": "246810", "Repeat the PIN": "246811" });
  await pressButton("Start selling");

  expect(screen).toShow("The two PINs are different.");
});

test.each([
  { role: "Entrance", nameLabel: "Staff member's name", homeText: "Top up" },
  { role: "Organiser", nameLabel: "Organiser's name", homeText: "Steps to your first sale" },
])("the first $role device creates its staff member", async ({ role, nameLabel, homeText }) => {
  await launchApp();
  await signIn(await server.createEmptyVenue());

  await pressButton(role);
  await fillFields({ [nameLabel]: "Rania" });
  await fillNewPin("٢٤٦٨١٠");
  await pressButton("Start");

  expect(screen).toShow(homeText);
});

test("an expired account token returns setup to sign-in", async () => {
  await signIn(await openSignIn());
  await advanceTime(16 * MINUTE_MS);

  await pressButton("Mulled Drinks");

  expect(screen).toShow("Sign in with the venue account");
});

test("sign-out while offline warns that signing in needs a connection", async () => {
  await openStand();
  await setNetworkMode("airplane");
  await openMenuItem("Settings");

  await pressButton("Sign this phone out");

  expect(screen).toShow(/^This phone is offline, and signing in needs a connection/);
});

test("sign-out deletes the token and persists across a restart", async () => {
  await openStand();

  await openMenuItem("Settings");
  await pressButtons("Sign this phone out", "Sign out");
  await restartApp();

  expect(screen).toShow("Sign in with the venue account", "Email");
  expect(device.secureItems.size).toBe(0);
});

test.each(["Mulled Drinks", "mulled  drinks"])(
  'the stand name "%s" is a duplicate',
  async (standName) => {
    await openStandSetup();

    await submitStandSetup({ standName, pin: "246810" });

    expect(screen).toShow(/^This name is taken/);
  },
);
