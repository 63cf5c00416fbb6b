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

/** Returns the `method` of a top-up or refund, with a `slipRef` when that method requires one. */
export function buildPaymentFields({ random }, method) {
  if (method === "cash") return { method };
  return { method, slipRef: String(random.getInteger(100_000, 999_999)) };
}

/** `fields` are further fields of the operation. The default `method` is cash. */
export function topUpCard({ entrance, random }, cardUid, amountMinor, fields) {
  const client = random.pickItem(entrance.clients);
  return client.submitOperation({ type: "topup", method: "cash", cardUid, amountMinor, ...fields });
}

/** Accepts the terms for a spare card and tops it up. Resolves with `{ movement, card }`. */
export async function issueCard(context, cardUid, amountMinor, fields) {
  await answerTerms(context, cardUid, "accepted");
  return topUpCard(context, cardUid, amountMinor, fields);
}

export function refundCard({ entrance }, cardUid, amountMinor, fields) {
  return entrance.clients[0].submitOperation({
    type: "refund",
    method: "cash",
    cardUid,
    amountMinor,
    ...fields,
  });
}
