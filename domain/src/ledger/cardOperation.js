import { uniq } from "es-toolkit";
import { listOperationIds } from "../operations.js";
import { bookOperation } from "./bookOperation.js";

function hasReusedId(ledger, operation) {
  const ids = listOperationIds(operation);
  return uniq(ids).length < ids.length || ids.some((id) => ledger.movementsById.has(id));
}

/** Applies an operation that names a tapped card in `cardUid`. */
export function applyCardOperation(ledger, ledgerCommand) {
  const { operation } = ledgerCommand;
  const card = ledger.cardsByUid.get(operation.cardUid);
  if (!card) return { status: "rejected", code: "unknown_card" };
  if (hasReusedId(ledger, operation)) return { status: "rejected", code: "id_conflict" };
  return bookOperation(ledger, ledgerCommand, { card });
}
