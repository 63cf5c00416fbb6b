// These actions need a connection, so they reach the server directly.

function pickCurrentCard({ random, issuedCards, screenRecord }) {
  return random.pickItem(issuedCards.filter(({ uid }) => !screenRecord.newUidsByOldUid.has(uid)));
}

async function reverseAndRecord({ server, screenRecord }, movement) {
  if (await server.reverseMovement(movement)) screenRecord.reversedIds.add(movement.id);
}

export async function holdOrReactivateCard(simulation) {
  const status = simulation.random.getBoolean(0.3) ? "hold" : "active";
  await simulation.server.setCardStatus(pickCurrentCard(simulation), status);
}

/** Reverses a recent movement, whose undo or cancel may still be in a device's queue. */
export async function reverseRecentMovement(simulation) {
  const movements = await simulation.server.listMovements();
  const candidates = movements.filter(({ type }) => type === "charge" || type === "topup");
  const movement = simulation.random.pickItem(candidates.slice(-4));
  await reverseAndRecord(simulation, movement);
}

export async function replaceLostCard(simulation) {
  const { server, replacementDevice, spareCards, issuedCards, screenRecord } = simulation;
  if (spareCards.length === 0) return;
  const oldCard = pickCurrentCard(simulation);
  const newCard = spareCards.pop();
  await server.replaceCard(replacementDevice, oldCard, newCard);
  screenRecord.newUidsByOldUid.set(oldCard.uid, newCard.uid);
  // The old card stays in issuedCards, because whoever finds it can still tap it.
  issuedCards.push(newCard);
}

/** Decides the day's pending reviews, then closes it with the override. */
export async function closeOldestDay(simulation) {
  const { server, random, screenRecord } = simulation;
  const day = (await server.listDays()).find(({ status }) => status === "open");
  if (!day) return;
  for (const movement of await server.listMovements()) {
    if (movement.dayId !== day.id || movement.review !== "pending") continue;
    const isReversed = movement.type === "charge" && random.getBoolean();
    await (isReversed ? reverseAndRecord(simulation, movement) : server.acceptMovement(movement));
  }
  await server.closeDay(day.id);
  screenRecord.closedDays.push(await server.getDay(day.id));
}

export async function disableOrEnableStaffMember({ server, random }, { binding }) {
  await server.setStaffActive(binding.staffId, random.getBoolean(0.7));
}

export async function revokeDevice({ server }, { binding }) {
  await server.revokeDevice(binding);
}

/** Signs in again on a device that a 401 response signed out. */
export async function rebindDevice({ server }, { binding, app }) {
  if (!app.isSignInOpen) return;
  binding.token = await server.rebindDevice(binding);
  app.isSignInOpen = false;
  app.client.startSync();
}
