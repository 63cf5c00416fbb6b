import { range } from "es-toolkit";
import { fillFields, openDashboard, pressButtons, screen } from "../support/index.js";

test("a short list has no search field", async () => {
  await openDashboard();

  await pressButtons("Stands");

  expect(screen.queryByLabelText("Search by name")).toBeNull();
});

describe("with nine stands", () => {
  beforeEach(async () => {
    const { venue } = await openDashboard();
    for (const number of range(1, 9)) await venue.addStand({ name: `Kitchen ${number}` });
  });

  test.each([
    ["stands", ["Stands"]],
    ["devices", ["Devices and staff"]],
    ["staff", ["Devices and staff", "Staff"]],
  ])("the %s are filtered by a stand's name", async (_listName, buttonNames) => {
    await pressButtons(...buttonNames);

    await fillFields({ "Search by name": "kitchen 8" });

    expect(screen).toShow(/Kitchen 8/);
    expect(screen).not.toShow(/Kitchen 1/);
  });
});
