import { fireEvent } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { TextInput } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { addNineCashiers } from "../support/cashFlows.js";
import {
  advanceTime,
  createVenueWithCard,
  fillFields,
  getButton,
  listButtonNames,
  openDashboard,
  openHomeScreen,
  openMenuItem,
  pressButton,
  pressButtons,
  runUntilIdle,
  screen,
} from "../support/index.js";

const SEARCH_LABEL = "Search: Works at";
const KEYBOARD_READER = { profile: "keyboard", id: "keyboard", name: null };
const STAND_NAMES = [...range(1, 9).map((number) => `Kitchen ${number}`), "قهوة أبو أحمد"];

async function openAssignmentDialog({ standNames = STAND_NAMES, externalReader } = {}) {
  const { venue } = await createVenueWithCard();
  for (const name of standNames) await venue.addStand({ name });
  await openHomeScreen(venue.manager, externalReader);
  await pressButtons("Devices and staff", "Staff", "Add a person", /^Works at/);
}

/** Lists `keyboardShouldPersistTaps` of each ancestor scroll view, those outside a modal included. */
function listTapPersistenceModes(element) {
  if (!element) return [];
  const modes = listTapPersistenceModes(element.parent);
  const isScrollView = element.type === "RCTScrollView";
  return isScrollView ? [...modes, element.props.keyboardShouldPersistTaps] : modes;
}

test("a dialog with few options has no search field", async () => {
  await openAssignmentDialog({ standNames: [] });

  expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
});

describe("a dialog with many options", () => {
  beforeEach(() => openAssignmentDialog());

  test.each([
    ["case", "KITCHEN 8", "Kitchen 8"],
    ["the script of digits", "٨", "Kitchen 8"],
    ["Arabic spelling", "قهوه ابواحمد", "قهوة أبو أحمد"],
  ])("is searched regardless of %s", async (_difference, searchText, expectedName) => {
    await fillFields({ [SEARCH_LABEL]: searchText });

    expect(listButtonNames()).toEqual([expectedName, "Cancel"]);
  });

  test("says when no option matches", async () => {
    await fillFields({ [SEARCH_LABEL]: "bakery" });

    expect(screen).toShow("Nothing matches. Check what you typed.", "Cancel");
  });

  test("selects the match that is pressed", async () => {
    await fillFields({ [SEARCH_LABEL]: "8" });

    await pressButton("Kitchen 8");

    expect(getButton("Works at: Kitchen 8")).toBeOnTheScreen();
  });

  test("opens again without the previous search", async () => {
    await fillFields({ [SEARCH_LABEL]: "8" });

    await pressButtons("Cancel", /^Works at/);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
  });

  test("has no scroll view that takes the first tap to dismiss the keyboard", () => {
    expect(listTapPersistenceModes(getButton("Kitchen 8"))).toEqual(["handled", "handled"]);
  });
});

describe("with the keyboard open", () => {
  const selectClosedState = useKeyboardState.getMockImplementation();

  beforeEach(() => useKeyboardState.mockImplementation((select) => select({ isVisible: true })));
  afterEach(() => useKeyboardState.mockImplementation(selectClosedState));

  test("a dialog with many options hides Cancel", async () => {
    await openAssignmentDialog();

    expect(listButtonNames()).not.toContain("Cancel");
  });

  test("a dialog with few options keeps Cancel", async () => {
    await openAssignmentDialog({ standNames: [] });

    expect(listButtonNames()).toContain("Cancel");
  });
});

describe("the input of a keyboard-mode reader", () => {
  const { focus } = TextInput.prototype;

  function sendSearchEvent(eventName) {
    return runUntilIdle(() => fireEvent(screen.getByLabelText(SEARCH_LABEL), eventName));
  }

  beforeEach(async () => {
    await openAssignmentDialog({ externalReader: KEYBOARD_READER });
    await sendSearchEvent("focus");
    focus.mockClear();
  });

  test("leaves the focus in the search field", async () => {
    await advanceTime(1000);

    expect(focus).not.toHaveBeenCalled();
  });

  test("takes the focus in the dialog after the search field has lost it", async () => {
    await sendSearchEvent("blur");

    // Only the input inside a modal has an onFocus handler.
    expect(focus.mock.contexts.filter(({ props }) => props.onFocus)).toHaveLength(1);
  });
});

describe("with nine more cashiers", () => {
  beforeEach(async () => {
    const { venue } = await openDashboard();
    await addNineCashiers(venue);
  });

  test("the person of the Changes filter can be searched", async () => {
    await openMenuItem("Activity log");
    await pressButton("By: All");

    await fillFields({ "Search: By": "cashier 7" });

    expect(listButtonNames()).toEqual([expect.stringMatching(/^Cashier 7/), "Cancel"]);
  });

  test("the drawer of a float can be searched", async () => {
    await openMenuItem("Drawers");
    await pressButtons("Add a float", /^Drawer: /);

    await fillFields({ "Search: Drawer": "cashier 7" });

    expect(listButtonNames()).toEqual([expect.stringMatching(/^Cashier 7/), "Cancel"]);
  });
});
