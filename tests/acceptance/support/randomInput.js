import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { createRandom } from "../../../dev/createRandom.js";
import { pressElementAt } from "./coordinatePresses.js";
import { advanceTime, device, runUntilIdle } from "./device.js";
import { restoreInternet } from "./flows.js";
import { listScreenTexts, normalizeScreenText } from "./screenText.js";
import { tapCardOnReader } from "./userActions.js";

const AMOUNT_PATTERN = /\d[\d,]*\.\d{3}/;
const COMMIT_LABEL_PATTERN = /^(Confirm|Arm|Undo)\b/;
const TIP_LABEL_PATTERN = /^(No tip|\d\.\d{3})$/;
// Wider than the press guard's radius, so only the two presses of a double press share a position.
const PRESS_SPACING = 100;

function listEnabledButtons(element) {
  if (typeof element === "string" || element.props["aria-hidden"]) return [];
  const { role, accessibilityLabel = "", accessibilityState } = element.props;
  if (element.type !== "View" || !["button", "radio"].includes(role)) {
    return element.children.flatMap(listEnabledButtons);
  }
  return accessibilityState.disabled
    ? []
    : [{ element, label: normalizeScreenText(accessibilityLabel) }];
}

function parseAmountMinor(text) {
  return Number(text.match(AMOUNT_PATTERN)[0].replace(/\D/g, ""));
}

/** Returns the amount that the screen displays for a press of Confirm, Arm or Undo. */
function getCommittedAmountMinor(label) {
  const texts = listScreenTexts();
  if (label === "Arm") return parseAmountMinor(texts[texts.indexOf("JD") - 1]);
  return parseAmountMinor([label, ...texts].find((text) => AMOUNT_PATTERN.test(text)));
}

/** Returns the amount on Armed, Top up or Refund, and null on any other screen. */
function getPendingAmountMinor(texts) {
  const isPending = texts.some((text) => text === "To pay" || text.startsWith("Confirm "));
  return isPending ? parseAmountMinor(texts[texts.indexOf("JD") - 1]) : null;
}

/**
 * Sends `stepCount` random taps, presses, double presses and delays to the running app. It taps
 * `weightedCards`, each `[weight, card]`, and presses `weightedLabels`, each `[weight, RegExp]`.
 * `promptTapWeight` is the weight of a tap while the screen asks for a card.
 *
 * Resolves with `{ id, stepIndex, lastTappedCard, label, displayedAmounts }` for each id that the
 * app created. `label` is that of the last Confirm, Arm or Undo press, and `displayedAmounts` is
 * the Set of the amounts on screen from that press, or from a later choice of tip, until its result.
 */
export async function sendRandomInput({
  seed,
  stepCount,
  weightedCards,
  weightedLabels,
  promptTapWeight = 30,
}) {
  const random = createRandom(seed);
  const observations = [];
  let stepIndex, lastTappedCard, commit, resumeResponses;

  const { createUuid } = device.adapters.crypto;
  jest.spyOn(device.adapters.crypto, "createUuid").mockImplementation(() => {
    const id = createUuid();
    observations.push({ id, stepIndex, lastTappedCard, ...commit });
    return id;
  });

  function tapRandomCard() {
    lastTappedCard = random.pickWeighted(weightedCards);
    return tapCardOnReader(lastTappedCard);
  }

  async function pressRandomButton() {
    const buttons = listEnabledButtons(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root);
    const choices = weightedLabels.flatMap(([weight, pattern]) =>
      buttons.filter(({ label }) => pattern.test(label)).map((button) => [weight, button]),
    );
    if (choices.length === 0) return;

    const { element, label } = random.pickWeighted(choices);
    if (COMMIT_LABEL_PATTERN.test(label)) {
      commit = { label, displayedAmounts: new Set([getCommittedAmountMinor(label)]) };
    }
    if (TIP_LABEL_PATTERN.test(label)) commit.displayedAmounts.clear();
    await pressElementAt(element, { x: 0, y: stepIndex * PRESS_SPACING });
  }

  /** Jest has no layout, so any enabled button can be at the position of the first press. */
  async function pressTwice() {
    await pressRandomButton();
    await advanceTime(random.getInteger(50, 500));
    await pressRandomButton();
  }

  function pauseResponses() {
    const lookupPath = `/cards/${random.pickWeighted(weightedCards).uid}`;
    const path = random.getBoolean(0.7) ? "/movements" : lookupPath;
    resumeResponses?.();
    resumeResponses = device.transport.pauseResponses(path);
  }

  async function waitRandomDuration() {
    await advanceTime(random.getInteger(100, 4000));
    await runUntilIdle(resumeResponses);
  }

  for (stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const texts = listScreenTexts();
    const pendingAmountMinor = getPendingAmountMinor(texts);
    if (pendingAmountMinor === null) commit = null;
    else commit?.displayedAmounts.add(pendingAmountMinor);

    const sendInput = random.pickWeighted([
      [texts.includes("Tap the card") ? promptTapWeight : 6, tapRandomCard],
      [12, pressRandomButton],
      [4, pressTwice],
      [1, () => runUntilIdle(pauseResponses)],
      [3, waitRandomDuration],
    ]);
    await sendInput();
  }
  await runUntilIdle(resumeResponses);
  await restoreInternet();
  return observations;
}
