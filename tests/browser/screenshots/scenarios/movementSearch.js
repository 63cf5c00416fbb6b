import { DEMO_CARDS } from "../../../../dev/demoData.js";
import { fillField, openScreen, pressControls, runSteps, tapCard, waitForText } from "../steps.js";

function selectFirstOption(device) {
  return device.pressLocator(device.page.getByRole("radio").first());
}

export const MOVEMENT_SEARCH_SCENARIO = {
  name: "movement-search",
  role: "manager",
  steps: {
    list: openScreen("movements.title"),
    time: pressControls("filters.names.hourStartMs"),
    person: runSteps(selectFirstOption, pressControls("filters.names.staffId")),
    card: runSteps(selectFirstOption, pressControls("filters.names.card")),
    slip: runSteps(
      tapCard(DEMO_CARDS.highBalance),
      pressControls("filters.names.slipRef"),
      fillField("payment.slipRef", "000123"),
    ),
    "no-match": runSteps(pressControls("cards.search"), waitForText("filters.noMatch")),
  },
};
