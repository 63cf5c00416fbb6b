import { DEMO_CARDS } from "../../../../dev/demoData.js";
import { fillField, openScreen, pressControls, runSteps, tapCard, waitForText } from "../steps.js";

export const CARD_SCENARIO = {
  name: "cards",
  role: "manager",
  steps: {
    list: openScreen("cards.title"),
    "no-match": runSteps(fillField("cards.search", "ZZZZ"), waitForText("cards.noMatch")),
    detail: tapCard(DEMO_CARDS.highBalance),
    "detail-on-hold": pressControls("cards.hold", "card.holdReasons.lost"),
  },
};
