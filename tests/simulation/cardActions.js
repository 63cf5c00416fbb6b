// These actions need a connection, so they reach the server directly. Most are tried on any card,
// and the model decides whether the server had to apply or refuse them.
import { pick } from "es-toolkit";
import { getBusinessDate } from "./model/rules.js";
import { pickAmount } from "./randomInput.js";

const listRegisteredUids = ({ uids, deletedUids }) => uids.filter((uid) => !deletedUids.has(uid));

function pickCard(simulation) {
  const { server, random } = simulation;
  return server.getCard({ uid: random.pickItem(listRegisteredUids(simulation)) });
}

/** Resolves with undefined when no card matches. */
async function pickMatchingCard(simulation, isMatch) {
  const { server, random } = simulation;
  const uids = listRegisteredUids(simulation);
  const cards = await Promise.all(uids.map((uid) => server.getCard({ uid })));
  return random.pickItem(cards.filter(isMatch));
}

const pickSpare = (simulation) => pickMatchingCard(simulation, ({ status }) => status === "spare");

/** Reads the card of `uid`, and records its row if no screen has shown that row before. */
async function recordNewRow({ server, cardRows, screenRecord }, uid) {
  const { id } = await server.getCard({ uid });
  if (cardRows.some((row) => row.id === id)) return;
  cardRows.push({ id, uid });
  screenRecord.recordCardEvent("addRow", { card: { id, uid } });
}

export async function registerSpare(simulation, uid) {
  await simulation.server.addCard({ uid, status: "spare" });
  simulation.deletedUids.delete(uid);
  await recordNewRow(simulation, uid);
}

/** At most one UID is deleted at a time. */
export async function deleteOrRegisterSpare(simulation) {
  const { server, screenRecord, deletedUids } = simulation;
  const [deletedUid] = deletedUids;
  if (deletedUid) {
    await registerSpare(simulation, deletedUid);
    return;
  }
  const card = await pickSpare(simulation);
  if (!card) return;
  const isApplied = (await server.deleteCard(card)).status === "applied";
  screenRecord.recordCardEvent("deleteCard", { cardId: card.id, isApplied });
  if (isApplied) deletedUids.add(card.uid);
}

export async function answerTerms(simulation) {
  const { server, random, screenRecord } = simulation;
  const card = await pickSpare(simulation);
  if (!card) return;
  const termsAnswer = random.getBoolean(0.3) ? "accepted" : "declined";
  await server.answerTerms(card, termsAnswer);
  screenRecord.recordCardEvent("answerTerms", { cardId: card.id, termsAnswer });
}

export async function holdOrReactivateCard(simulation) {
  const { server, random, screenRecord } = simulation;
  const holdReason = random.pickItem(["lost", "disputed", null, null]);
  const statuses = holdReason ? ["active", "hold"] : ["hold"];
  const card = await pickMatchingCard(simulation, ({ status }) => statuses.includes(status));
  if (!card) return;
  await server.setCardStatus(card, holdReason ? "hold" : "active", holdReason ?? undefined);
  screenRecord.recordCardEvent("changeHold", { cardId: card.id, holdReason });
}

/** Replaces any row, also a returned one. Whoever finds the old card can still tap it. */
export async function replaceLostCard(simulation) {
  const { server, random, screenRecord, cardDesk, cardRows, issuedUids } = simulation;
  const oldCard = random.pickItem(cardRows);
  const newCard = await pickSpare(simulation);
  if (!newCard) return;
  const isApplied = (await server.replaceCard(cardDesk, oldCard, newCard)).status === "applied";
  const fields = { cardId: oldCard.id, newCardId: newCard.id, isApplied };
  screenRecord.recordCardEvent("replaceCard", fields);
  if (isApplied) issuedUids.add(newCard.uid);
}

/** `role` is `entrance` or `manager`. */
export async function returnCard(simulation, uid, role) {
  const { server, screenRecord, cardDesk, deletedUids } = simulation;
  if (deletedUids.has(uid)) return;
  const card = await server.getCard({ uid });
  const { status } = await server.returnCard(card, role === "entrance" ? cardDesk : undefined);
  const isApplied = status === "applied";
  screenRecord.recordCardEvent("returnCard", { cardId: card.id, role, isApplied });
  await recordNewRow(simulation, uid);
}

export async function returnAnyCard(simulation) {
  const { random, issuedUids } = simulation;
  const role = random.pickItem(["entrance", "manager"]);
  await returnCard(simulation, random.pickItem([...issuedUids]), role);
}

export async function grantPromo(simulation) {
  const { server, screenRecord } = simulation;
  const card = await pickCard(simulation);
  const amountMinor = pickAmount(simulation, 10_000);
  const isApplied = await server.grantPromo(card, amountMinor);
  screenRecord.recordCardEvent("grantPromo", { cardId: card.id, amountMinor, isApplied });
}

export async function revokePromo(simulation) {
  const { server, screenRecord } = simulation;
  const card = await pickMatchingCard(simulation, ({ promoMinor }) => promoMinor > 0);
  if (!card) return;
  const amountMinor = pickAmount(simulation, 5000);
  const isApplied = await server.revokePromo(card, amountMinor);
  screenRecord.recordCardEvent("revokePromo", { cardId: card.id, amountMinor, isApplied });
}

export async function writeOffCards(simulation) {
  const { server, clock, screenRecord } = simulation;
  const before = getBusinessDate(clock.now());
  const totals = pick(await server.writeOffCards(before), ["cardCount", "balanceMinor"]);
  screenRecord.recordCardEvent("writeOffCards", { before, totals });
  for (const uid of listRegisteredUids(simulation)) await recordNewRow(simulation, uid);
}

export async function showBalanceLink(simulation) {
  const { server, screenRecord } = simulation;
  const card = await pickMatchingCard(simulation, ({ status }) => status === "active");
  if (!card) return;
  const url = await server.balancePages?.createUrl(card);
  screenRecord.recordCardEvent("showBalanceLink", { cardId: card.id, url });
}
