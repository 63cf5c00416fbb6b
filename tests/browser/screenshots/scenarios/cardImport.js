import { DEMO_CARDS, SUPPLIER_CARD_LIST, SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import { callControl, openScreen, pressControls, runSteps, tapCard } from "../steps.js";

const MALFORMED_CARD_LIST = {
  ...SUPPLIER_CARD_LIST,
  text: `${SUPPLIER_CARD_LIST.text}\n1201,04C7`,
};

// Has a title, a total and a repeated label.
const UNTIDY_CARD_LIST = {
  ...SUPPLIER_CARD_LIST,
  text: `NTAG213 order 52\n${SUPPLIER_CARD_LIST.text.replace("1200,", "1199,")}\nTotal,200`,
};

function previewFile(file, pickControlKey) {
  return runSteps(
    callControl("setPickedFile", file),
    pressControls(pickControlKey),
    tapCard(SUPPLIER_CARDS[0]),
  );
}

export const CARD_IMPORT_SCENARIO = {
  name: "card-import",
  role: "manager",
  steps: {
    register: runSteps(openScreen("cards.title"), pressControls("register.title")),
    registered: runSteps(
      tapCard(SUPPLIER_CARDS[1]),
      tapCard(DEMO_CARDS.spare),
      tapCard(DEMO_CARDS.highBalance),
    ),
    "register-failed": runSteps(
      callControl("setNetworkMode", "airplane"),
      tapCard(SUPPLIER_CARDS[2]),
    ),
    "register-leave": runSteps(
      callControl("setNetworkMode", "online"),
      pressControls("common.done"),
    ),
    intro: pressControls("register.leave", "cardImport.title"),
    sample: runSteps(
      callControl("setPickedFile", MALFORMED_CARD_LIST),
      pressControls("cardImport.pick"),
    ),
    "wrong-sample": tapCard(DEMO_CARDS.spare),
    malformed: tapCard(SUPPLIER_CARDS[0]),
    preview: previewFile(UNTIDY_CARD_LIST, "cardImport.pickAnother"),
    "update-labels": pressControls("cardImport.updateLabels"),
    "delete-spares": pressControls("common.goBack", "cardImport.deleteSpares"),
    imported: pressControls("common.goBack", "cardImport.submit"),
  },
};
