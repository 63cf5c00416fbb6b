import { fireEvent, render, screen } from "@testing-library/react-native";
import Touchable from "../../../mobile/src/components/ui/Touchable.js";
import { PressGuardContext, RecordKeyContext } from "../../../mobile/src/hooks/useGuardedPress.js";
import { createPressGuard } from "../../../mobile/src/lib/createPressGuard.js";

let timeMs;
let pressedLabels;

beforeEach(() => {
  timeMs = 100_000;
  pressedLabels = [];
  const pressGuard = createPressGuard({ clock: { now: () => timeMs } });
  render(<></>, {
    wrapper: ({ children }) => <PressGuardContext value={pressGuard}>{children}</PressGuardContext>,
  });
});

function TestButton({ label, actionKey }) {
  return (
    <Touchable label={label} actionKey={actionKey} onPress={() => pressedLabels.push(label)} />
  );
}

function showButtons(...labels) {
  screen.rerender(labels.map((label) => <TestButton key={label} label={label} />));
}

function pressAt(label, pageX = 100) {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 500 } });
}

function pressRepeatedly(label, { pressCount, intervalMs }) {
  for (let index = 0; index < pressCount; index += 1) {
    timeMs += intervalMs;
    pressAt(label);
  }
}

describe("a press that replaces its button", () => {
  beforeEach(() => {
    showButtons("Arm");
    pressAt("Arm");
    showButtons("Cancel");
  });

  test.each([0, 50, 500, 599])("blocks the new button %i ms later", (delayMs) => {
    timeMs += delayMs;

    pressAt("Cancel", 130);

    expect(pressedLabels).toEqual(["Arm"]);
  });

  test("does not block it after 600 ms", () => {
    timeMs += 600;

    pressAt("Cancel");

    expect(pressedLabels).toEqual(["Arm", "Cancel"]);
  });

  test("blocks the third press of a triple press", () => {
    pressRepeatedly("Cancel", { pressCount: 2, intervalMs: 500 });

    expect(pressedLabels).toEqual(["Arm"]);
  });

  test("stops blocking repeated presses after 1200 ms", () => {
    pressRepeatedly("Cancel", { pressCount: 4, intervalMs: 300 });

    expect(pressedLabels).toEqual(["Arm", "Cancel"]);
  });

  test("does not block a press at another position", () => {
    pressAt("Cancel", 141);

    expect(pressedLabels).toEqual(["Arm", "Cancel"]);
  });

  test("does not block a screen reader's activation", () => {
    fireEvent(screen.getByLabelText("Cancel"), "click", { nativeEvent: {} });

    expect(pressedLabels).toEqual(["Arm", "Cancel"]);
  });

  test("does not block a press after the clock is set back", () => {
    timeMs -= 60_000;

    pressAt("Cancel");

    expect(pressedLabels).toEqual(["Arm", "Cancel"]);
  });
});

test.each([
  [399, ["Confirm"]],
  [400, ["Confirm", "Undo"]],
])("a press %i ms after a slow response runs %j", (delayMs, expectedLabels) => {
  showButtons("Confirm");
  pressAt("Confirm");
  timeMs += 2000;
  showButtons("Undo");
  timeMs += delayMs;

  pressAt("Undo");

  expect(pressedLabels).toEqual(expectedLabels);
});

test("two presses of one key count twice", () => {
  showButtons("0");
  pressAt("0");
  showButtons("0", "Clear");

  pressAt("0");

  expect(pressedLabels).toEqual(["0", "0"]);
});

test("presses on both sides of the border between two keys count", () => {
  showButtons("1", "2");
  pressAt("1", 100);
  showButtons("1", "2", "Clear");

  pressAt("2", 110);

  expect(pressedLabels).toEqual(["1", "2"]);
});

test("a button that opens over the pressed one is blocked", () => {
  showButtons("Menu");
  pressAt("Menu");
  showButtons("Menu", "Close");

  pressAt("Close");

  expect(pressedLabels).toEqual(["Menu"]);
});

test("a button that the pressed one covered is blocked", () => {
  showButtons("Arm", "Next sale");
  pressAt("Next sale");
  showButtons("Arm");

  pressAt("Arm");

  expect(pressedLabels).toEqual(["Next sale"]);
});

test("a button whose label changed is blocked", () => {
  screen.rerender(<TestButton label="Put on hold" />);
  pressAt("Put on hold");
  screen.rerender(<TestButton label="Reactivate" />);

  pressAt("Reactivate");

  expect(pressedLabels).toEqual(["Put on hold"]);
});

test("a button whose label changed counts twice if its actionKey is constant", () => {
  screen.rerender(<TestButton label="Tea" actionKey="add" />);
  pressAt("Tea");
  screen.rerender(<TestButton label="Tea ×1" actionKey="add" />);

  pressAt("Tea ×1");

  expect(pressedLabels).toEqual(["Tea", "Tea ×1"]);
});

test("a button in a recycled list row is blocked", () => {
  const createRow = (recordKey) => (
    <RecordKeyContext value={recordKey}>
      <TestButton label="Accept" />
    </RecordKeyContext>
  );
  screen.rerender(createRow("first"));
  pressAt("Accept");
  screen.rerender(createRow("second"));

  pressAt("Accept");

  expect(pressedLabels).toEqual(["Accept"]);
});
