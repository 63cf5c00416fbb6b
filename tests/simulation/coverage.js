function listResultCases({ operation, result, usesAllowance }) {
  if (!result) return [];
  const isOfflineSuccess = result.isOffline && !result.errorCode;
  return [
    `result ${result.errorCode ?? "success"}`,
    result.isWithinAllowance && `allowance offered for ${result.errorCode}`,
    isOfflineSuccess && usesAllowance && "allowance used",
    isOfflineSuccess && operation.acceptedTermsLang && "offline activation",
  ];
}

function listMovementCases(movement, { cards }) {
  const { type, cardId, receivedAt } = movement;
  const { returnedAt } = cards.find(({ id }) => id === cardId);
  return [
    `${movement.offline ? "queued" : "online"} ${type}`,
    movement.isReceivedAfterClose && `late ${type}`,
    movement.correctedMovementId &&
      `corrected ${movement.isReceivedAfterClose ? "late " : ""}topup`,
    movement.method === "bank_transfer" && `bank transfer ${type}`,
    movement.isClockSetBack && "clock set back",
    movement.reason === "request_cancelled" && `cancel booked as ${type}`,
    movement.reviewReason && `review ${movement.reviewReason}`,
    movement.promoMinor > 0 && `free credit in ${type}`,
    returnedAt && returnedAt < receivedAt && `returned row gets ${type}`,
  ];
}

function listBookingCases(booking) {
  const { isCovered, isBackdated, hasLaterPromo, reviewReason, skippedDepositMinor } = booking;
  return [
    hasLaterPromo && "charge precedes a grant",
    isBackdated && "earlier row for a clock set forward",
    isCovered && `automatic acceptance of ${reviewReason}`,
    skippedDepositMinor > 0 && "void skips a deposit",
  ];
}

function listEventCases({ type, isApplied, cardId }, { movements }) {
  const isDeletion = type === "deleteCard" && isApplied;
  return [
    `${type} ${isApplied ? "applied" : "refused"}`,
    isDeletion && movements.some((movement) => movement.cardId === cardId) && "deleted spare used",
  ];
}

function listDrawerCases({ staffId, entries, shifts, totals }, { physicalCash, cashierIds }) {
  const { thefts } = physicalCash;
  const role = cashierIds.includes(staffId) ? "cashier" : "seller";
  const owner = thefts.some((theft) => theft.staffId === staffId) ? "thief" : `honest ${role}`;
  const venueCase = thefts.length > 0 ? "after a theft" : "without a theft";
  return [
    ...entries.map(({ type }) => `drawer ${type}`),
    ...shifts.flatMap(({ counts, expectedMinor, countedMinor }) => [
      `shift ${expectedMinor === countedMinor ? "balanced" : `difference of ${owner}`}`,
      counts.length > 1 && "shift recounted",
      counts.at(-1).expectedMinor !== expectedMinor && "shift changed after its count",
    ]),
    totals.unexplainedLateCashMinor !== 0 && `unexplained late cash of ${owner} ${venueCase}`,
  ];
}

function toStandEntryCase({ type, isVoided, isFromDayCash }) {
  return `${isVoided ? "voided " : ""}${type}${isFromDayCash ? " from day cash" : ""}`;
}

/** Returns a name for each case that a run reached, once for each time that it did. */
export function listReachedCases({ ledger, screens }) {
  const { scenario, submissions, cardEvents, cardModel, physicalCash } = screens;
  const drawers = scenario.hasAccurateTime ? [...ledger.drawersByDayId.values()].flat() : [];
  const offices = [...ledger.officesByDayId.values()];
  const { thefts, voidThefts, slipThefts, managerVoids } = physicalCash;
  return [
    `scenario ${scenario.name}`,
    ...submissions.flatMap(listResultCases),
    ...cardEvents.flatMap((event) => listEventCases(event, ledger)),
    ...[...cardModel.bookingsById.values()].flatMap(listBookingCases),
    ...ledger.movements.flatMap((movement) => listMovementCases(movement, ledger)),
    ...ledger.syncFailures.map(({ operation }) => `ignored ${operation.type}`),
    ...ledger.days.map(({ totals }) => totals.lateCashMinor !== 0 && "explained late cash"),
    ...[...ledger.balancePagesByUrl.values()].map((page) => `link ${page ? "open" : "ended"}`),
    ...ledger.days.flatMap(({ alerts }) => alerts).map(({ type }) => `alert ${type}`),
    ...drawers.flatMap((drawer) => listDrawerCases(drawer, screens)),
    ...offices.map((office) => office.unexplainedLateCashMinor !== 0 && "late cash of the office"),
    ...[...thefts, ...voidThefts, ...slipThefts, ...screens.refundThefts].map(
      ({ name }) => `theft: ${name}`,
    ),
    ...managerVoids.map(({ shift }) => shift.countId && "manager voids cash that they count"),
    ...screens.standEntries.map(toStandEntryCase),
  ].filter(Boolean);
}
