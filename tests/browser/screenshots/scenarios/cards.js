import { DEMO_CARDS, SUPPLIER_CARD_LIST, SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import {
  callControl,
  fillField,
  openScreen,
  pressControls,
  runSteps,
  tapCard,
  waitForText,
} from "../steps.js";

const MALFORMED_CARD_LIST = {
  ...SUPPLIER_CARD_LIST,
  text: `${SUPPLIER_CARD_LIST.text}\n1201,04C7`,
};

export const CARD_SCENARIO = {
  name: "cards",
  role: "manager",
  steps: {
    list: openScreen("cards.title"),
    "no-match": runSteps(fillField("cards.search", "ZZZZ"), waitForText("cards.noMatch")),
    detail: tapCard(DEMO_CARDS.highBalance),
    "detail-on-hold": pressControls("cards.hold", "card.holdReasons.lost"),
    register: pressControls("common.back", "register.title"),
    registered: runSteps(tapCard(SUPPLIER_CARDS[1]), tapCard(DEMO_CARDS.spare)),
    import: pressControls("common.back", "cardImport.title"),
    "import-sample": runSteps(
      callControl("setPickedFile", MALFORMED_CARD_LIST),
      pressControls("cardImport.pick"),
    ),
    "import-wrong-sample": tapCard(DEMO_CARDS.spare),
    "import-malformed": tapCard(SUPPLIER_CARDS[0]),
    "import-preview": runSteps(
      callControl("setPickedFile", SUPPLIER_CARD_LIST),
      pressControls("cardImport.pickAnother"),
      tapCard(SUPPLIER_CARDS[0]),
    ),
    imported: pressControls("cardImport.submit"),
  },
};
