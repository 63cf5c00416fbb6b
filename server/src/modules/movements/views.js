import { toPublicMovement } from "@naqra/domain/ledger/publicMovement";
import { formatCardName } from "@naqra/domain/uid";

/** Returns what `device` may see of a movement row that has display fields. */
export function toDeviceMovement(row, device) {
  const { cardUid, cardLabel, ...movement } = toPublicMovement(row);
  const cardName = formatCardName({ uid: cardUid, label: cardLabel });
  if (device.role === "manager") return { ...movement, cardName, cardUid };
  if (movement.standId === device.standId) return { ...movement, cardName };
  const { id, type, amountMinor, balanceChangeMinor, occurredAt } = movement;
  return { id, type, amountMinor, balanceChangeMinor, occurredAt };
}
