import { fillFields, fillNewPin, openDashboard, pressButtons, screen } from "../support/index.js";

test("an added entrance can be chosen for a pairing code", async () => {
  await openDashboard();
  await pressButtons("Stands", "Add an entrance");
  await fillFields({ "Entrance name": "North Gate", "First cashier's name": "Lina" });
  await fillNewPin("482916");

  await pressButtons("Save", "Back", "Pairing codes", /^New (pairing )?code/);

  expect(screen).toShow("Main Gate", "Mulled Drinks", "North Gate");
});
