const AMOUNT_STEP_MINOR = 250;

export function pickAmount({ random }, maxAmountMinor) {
  return AMOUNT_STEP_MINOR * random.getInteger(1, maxAmountMinor / AMOUNT_STEP_MINOR);
}

/** Picks an issued card, or sometimes any card, which can be a spare or a deleted one. */
export function pickUid({ random, uids, issuedUids }) {
  return random.pickItem(random.getBoolean(0.85) ? [...issuedUids] : uids);
}
