import { useUndoWindows } from "../../hooks/useUndoWindows.js";
import UndoButton from "../result/UndoButton.js";

/**
 * Lists the undoable top-ups of `selectedUid`, or of every card when it is null. The oldest is
 * last, so an expiring button moves no other.
 */
export default function TopupUndoList({ selectedUid, isBusy, onUndo }) {
  return useUndoWindows()
    .filter(({ operation }) => !selectedUid || operation.cardUid === selectedUid)
    .map((undoWindow) => (
      <UndoButton
        key={undoWindow.operation.id}
        undoWindow={undoWindow}
        showsAmount
        showsCard
        isDisabled={isBusy}
        onPress={onUndo}
      />
    ));
}
