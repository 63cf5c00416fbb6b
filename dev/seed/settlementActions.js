import { randomUUID } from "node:crypto";

export function addStandFees({ manager, stands, profile }) {
  const entries = stands.map((stand) => ({ id: randomUUID(), standId: stand.id }));
  return manager.sendRequest("POST", "/stand-fees", { ...profile.fee, entries });
}

/** Pays each stand its whole `owedMinor`. */
export async function payStands({ manager }) {
  const query = new URLSearchParams(await manager.sendRequest("GET", "/report-range"));
  const { stands } = await manager.sendRequest("GET", `/settlement?${query}`);
  for (const { id, owedMinor } of stands.filter((stand) => stand.owedMinor > 0)) {
    await manager.sendRequest("POST", `/stands/${id}/entries`, {
      id: randomUUID(),
      type: "payout",
      method: "bank_transfer",
      amountMinor: owedMinor,
      expectedOwedMinor: owedMinor,
    });
  }
}
