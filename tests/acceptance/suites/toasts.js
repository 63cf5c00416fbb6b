import { advanceTime, openDashboard, pressButton, pressButtons, screen } from "../support/index.js";

beforeEach(async () => {
  await openDashboard();
  await pressButtons("Menu", "Settings", "Venue settings");
  await pressButtons(/Christmas/, "Save");
});

test("a form's toast appears on the screen that the form returns to", () => {
  expect(screen).toShow("Saved");
  expect(screen).toShow("Sign this phone out");
});

test("a toast ends when the user leaves its screen", async () => {
  await pressButton("Back");

  expect(screen).not.toShow("Saved");
});

test("a toast expires", async () => {
  await advanceTime(2500);

  expect(screen).not.toShow("Saved");
});
