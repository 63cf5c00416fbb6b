import { DEMO_CARDS } from "../../../../dev/demoData.js";
import { FAKE_READERS } from "../../../../dev/fakes/createFakeCardReader.js";
import {
  callControl,
  openScreen,
  pressControls,
  pressLiteral,
  runSteps,
  tapCard,
  typeDigits,
  waitForText,
  waitForToastExpiry,
} from "../steps.js";

export const READER_SCENARIO = {
  name: "reader",
  role: "stand",
  // In the title bar, a reader problem takes precedence over the names.
  ellipsisStepNames: ["keypad-nfc-off"],
  steps: {
    "bank-card": runSteps(typeDigits("5"), pressControls("keypad.arm"), callControl("tapBankCard")),
    "unreadable-card": callControl("tapUnreadableCard"),
    "iphone-armed": runSteps(
      pressControls("common.cancel"),
      callControl("setRequiresSession", true),
      pressControls("keypad.arm"),
    ),
    "iphone-timeout": callControl("endSession", "timeout"),
    "keypad-nfc-off": runSteps(
      pressControls("common.cancel"),
      callControl("setRequiresSession", false),
      callControl("setNfcStatus", "off"),
    ),
    "nfc-off": pressControls("keypad.arm"),
    "nfc-unsupported": callControl("setNfcStatus", "unsupported"),
    settings: runSteps(pressControls("reader.pair"), callControl("setNfcStatus", "ready")),
    "keyboard-test": pressControls("reader.keyboard"),
    "scan-denied": runSteps(
      callControl("setBluetoothStatus", "denied"),
      pressControls("common.cancel", "reader.scan"),
    ),
    scan: runSteps(
      callControl("setBluetoothStatus", "on"),
      pressControls("common.cancel", "reader.scan"),
    ),
    test: pressLiteral(FAKE_READERS.standard.name),
    paired: runSteps(tapCard(DEMO_CARDS.highBalance), waitForText("reader.forget")),
    lost: runSteps(
      waitForToastExpiry("reader.paired"),
      pressControls("common.back"),
      callControl("setReaderLost", true),
    ),
    "bluetooth-denied": callControl("setBluetoothStatus", "denied"),
    "bluetooth-denied-nfc-off": callControl("setNfcStatus", "off"),
    "resting-card": runSteps(
      pressControls("common.cancel"),
      callControl("setBluetoothStatus", "on"),
      callControl("setReaderLost", false),
      callControl("setLeavesCard", true),
      callControl("tapCard", DEMO_CARDS.highBalance.uid),
      pressControls("keypad.arm"),
      waitForText("reader.liftCard"),
    ),
  },
};

export const KEYBOARD_READER_SCENARIO = {
  name: "keyboard-reader",
  role: "entrance",
  steps: {
    slip: runSteps(
      callControl("setRequiresSession", true),
      openScreen("settings.title", "reader.title", "reader.keyboard"),
      tapCard(DEMO_CARDS.lowBalance),
      waitForText("reader.forget"),
      pressControls("common.back", "common.back"),
      tapCard(DEMO_CARDS.highBalance),
      pressControls("payment.titles.topup", "methods.terminal"),
    ),
    digits: pressControls("reader.fallbackKeys.open"),
    letters: pressControls("reader.fallbackKeys.letters"),
  },
};
