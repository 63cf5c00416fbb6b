import { randomUUID } from "node:crypto";
import { buildCardBatch, DEMO_PASSWORD } from "../../../dev/demoData.js";
import { setUpVenue } from "../../../dev/seed/setUpVenue.js";
import { createEmptyVenue } from "./venues.js";

const [CARD] = buildCardBatch({ firstNumber: 1, cardCount: 1 });
const CASH_TOPUP = { type: "topup", cardUid: CARD.uid, amountMinor: 5000, method: "cash" };

const buildTerminalTopup = (slipRef) => ({ ...CASH_TOPUP, method: "terminal", slipRef });

/** The shift's count includes a queued cash top-up, which the close's count lacks. */
async function closeFirstDay(manager, cashier) {
  const topup = { ...buildTerminalTopup("4410"), acceptedTermsLang: "ar" };
  const { movement } = await cashier.submitOperation(topup);
  const count = { id: randomUUID(), staffId: cashier.staffId, countedMinor: 5000 };
  await manager.sendRequest("POST", "/cash-counts", count);
  await manager.sendRequest("POST", `/days/${movement.dayId}/close`, {
    cashExpectedMinor: 0,
    cashCountedMinor: 0,
    bankReports: [{ method: "terminal", expectedMinor: 5000, reportedMinor: 0 }],
    overrideUnsynced: true,
  });
}

async function bookSecondDay(manager, cashier, seller) {
  await cashier.submitOperation(buildTerminalTopup("4412"));
  await cashier.submitOperation(buildTerminalTopup("9001"));
  const { movement } = await cashier.submitOperation(CASH_TOPUP);
  const { card } = await manager.submitOperation({
    type: "topup_void",
    refMovementId: movement.id,
    correctedAmountMinor: 500,
    reason: "Wrong amount",
  });
  await seller.submitOperation({
    type: "charge",
    cardUid: CARD.uid,
    amountMinor: card.balanceMinor,
    cashPart: { id: randomUUID(), amountMinor: 2000 },
  });
}

/** Creates a night venue with late payments, a bank difference, a correction and split cash. */
export async function createVenueWithDifferences(server, demoProfile) {
  const profile = await createEmptyVenue(server, demoProfile);
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance, stands } = await setUpVenue({ ...server, profile }, credentials);
  const [cashier] = entrance.clients;
  await manager.sendRequest("POST", "/cards", { cards: [CARD] });
  const createdAtDevice = new Date(server.clock.now()).toISOString();

  server.clock.setTime(server.clock.now() + 1000);
  await closeFirstDay(manager, cashier);
  await cashier.syncOperations([
    { ...CASH_TOPUP, createdAtDevice },
    { ...buildTerminalTopup("4411"), createdAtDevice },
  ]);
  await bookSecondDay(manager, cashier, stands[0].clients[0]);
  return profile;
}
