export async function findCard({ manager }, cardUid) {
  const { card } = await manager.sendRequest("GET", `/cards/${cardUid}`);
  return card;
}

export async function answerTerms(context, cardUid, termsAnswer) {
  const { entrance, random } = context;
  const { id } = await findCard(context, cardUid);
  const termsLang = random.getBoolean(0.7) ? "ar" : "en";
  await entrance.clients[0].sendRequest("POST", `/cards/${id}/terms`, { termsAnswer, termsLang });
}

export function topUpCard({ entrance, random }, cardUid, amountMinor) {
  const payment = random.getBoolean(0.65)
    ? { method: "cash" }
    : { method: "terminal", slipRef: String(random.getInteger(100_000, 999_999)) };
  const client = random.pickItem(entrance.clients);
  return client.submitOperation({ type: "topup", cardUid, amountMinor, ...payment });
}

/** Accepts the terms for a spare card and tops it up. Resolves with `{ movement, card }`. */
export async function issueCard(context, cardUid, amountMinor) {
  await answerTerms(context, cardUid, "accepted");
  return topUpCard(context, cardUid, amountMinor);
}

export function refundCard({ entrance }, cardUid, amountMinor) {
  return entrance.clients[0].submitOperation({
    type: "refund",
    method: "cash",
    cardUid,
    amountMinor,
  });
}
