import { addApiFields } from "@naqra/domain/ledger/addApiFields";
import { formatCardName } from "@naqra/domain/uid";

/** Redacts a listed movement row for `device`. The response schema omits its internal fields. */
export function toDeviceMovement(row, device) {
  const { cardUid, cardLabel, ...movement } = addApiFields(row);
  const cardName = formatCardName({ uid: cardUid, label: cardLabel });
  if (device.role === "manager") return { ...movement, cardName, cardUid };
  if (movement.standId === device.standId) return { ...movement, cardName };
  const { id, type, amountMinor, balanceChangeMinor, occurredAt } = movement;
  return { id, type, amountMinor, balanceChangeMinor, occurredAt };
}
