// An independent statement of the card rules, which imports nothing from domain. It keeps paid and
// free money apart where the ledger keeps a total, and counts dates as day numbers.
//
// A rule takes a row and returns `{ isValid, applyChanges }`.

const VALIDITY_DAY_COUNT = 30;
export const MAX_BALANCE_MINOR = 25;

export function createModelRow(uid) {
  return {
    uid,
    status: "spare",
    isDisputed: false,
    paidMinor: 0,
    freeMinor: 0,
    depositMinor: 0,
    topupCount: 0,
    isReplacement: false,
    hasMovement: false,
    isWrittenOff: false,
    returnedAtMs: null,
    replacement: null,
    // The top-ups and grants, each as `{ lastValidDay, isVoided }`.
    renewals: [],
    // The changes of freeMinor that are in effect, each as `{ timeMs, changeMinor }`.
    freeChanges: [],
  };
}

export function getLastValidDay(row) {
  const renewals = row.renewals.slice(
    0,
    row.renewals.findLastIndex(({ isVoided }) => !isVoided) + 1,
  );
  return renewals.length > 0 ? Math.max(...renewals.map(({ lastValidDay }) => lastValidDay)) : null;
}

export function isDepositDue(row) {
  return row.depositMinor === 0 && row.topupCount === 0 && !row.isReplacement;
}

const isReturned = (row) => row.returnedAtMs !== null;
const isExpired = (row, day) => (getLastValidDay(row) ?? Infinity) < day;
const isActive = (row) => row.status === "active" && !isReturned(row);
const isSpare = (row) => row.status === "spare" && !isReturned(row);
const hasMoney = (row) => Boolean(row.paidMinor || row.freeMinor || row.depositMinor);
const canHold = (row, amountMinor) =>
  row.paidMinor + row.freeMinor + amountMinor <= MAX_BALANCE_MINOR;
const canPay = (row, amountMinor) => amountMinor <= Math.max(row.paidMinor, 0);
const getCurrentRow = (row) => (row.replacement ? getCurrentRow(row.replacement) : row);

function addAmounts(row, changes) {
  const currentRow = getCurrentRow(row);
  for (const [field, change] of Object.entries(changes)) currentRow[field] += change;
  currentRow.hasMovement = true;
}

function addFreeChange(row, timeMs, changeMinor) {
  const freeChange = { timeMs, changeMinor };
  getCurrentRow(row).freeChanges.push(freeChange);
  return freeChange;
}

/** Returns the free money that is left from the grants up to `timeMs`. The oldest is spent first. */
function getEarlierFreeMinor(row, timeMs) {
  const { freeChanges, freeMinor } = getCurrentRow(row);
  const changes = freeChanges.toSorted((first, second) => first.timeMs - second.timeMs);
  const amountsBeforeLaterGrants = changes.flatMap((change, index) =>
    change.changeMinor > 0 && change.timeMs > timeMs
      ? changes.slice(0, index).reduce((sum, { changeMinor }) => sum + changeMinor, 0)
      : [],
  );
  return Math.max(Math.min(freeMinor, ...amountsBeforeLaterGrants), 0);
}

function addRenewal(row, day) {
  const { renewals } = getCurrentRow(row);
  while (renewals.at(-1)?.isVoided) renewals.pop();
  renewals.push({ lastValidDay: day + VALIDITY_DAY_COUNT, isVoided: false });
  return renewals.at(-1);
}

function planVoid(row, { amountMinor, depositMinor }, renewal) {
  const isDepositHeld = !row.replacement && row.depositMinor >= depositMinor;
  const heldMinor = isDepositHeld ? depositMinor : 0;
  return {
    isValid: canPay(getCurrentRow(row), amountMinor - heldMinor),
    applyChanges() {
      addAmounts(row, { paidMinor: heldMinor - amountMinor, depositMinor: -heldMinor });
      row.topupCount -= 1;
      renewal.isVoided = true;
    },
  };
}

/** A correction to 0 is a void that no balance prevents. Any other changes only the paid money. */
function planCorrection(row, topup, renewal, correctedAmountMinor) {
  if (correctedAmountMinor === 0) return { ...planVoid(row, topup, renewal), isValid: true };
  const currentRow = getCurrentRow(row);
  const increaseMinor = correctedAmountMinor - topup.amountMinor;
  return {
    isValid: increaseMinor <= 0 || canHold(currentRow, increaseMinor),
    applyChanges() {
      addAmounts(row, { paidMinor: increaseMinor });
      currentRow.renewals.push({ lastValidDay: getLastValidDay(currentRow), isVoided: false });
    },
  };
}

/** For a top-up, charge or refund, `applyChanges` returns the rule of its compensation. */
export const MODEL_RULES = {
  topup(row, { amountMinor, depositMinor, acceptsTerms, day }) {
    const creditMinor = amountMinor - depositMinor;
    return {
      isValid:
        (isActive(row) || (isSpare(row) && acceptsTerms)) &&
        (depositMinor === 0 || isDepositDue(row)) &&
        canHold(row, creditMinor) &&
        canPay(row, -creditMinor),
      applyChanges() {
        const bookedRow = getCurrentRow(row);
        if (bookedRow.status === "spare" && acceptsTerms) bookedRow.status = "active";
        addAmounts(row, { paidMinor: creditMinor, depositMinor, topupCount: 1 });
        const renewal = addRenewal(row, day);
        const topup = { amountMinor, depositMinor };
        return (correctedAmountMinor) =>
          correctedAmountMinor === undefined
            ? planVoid(bookedRow, topup, renewal)
            : planCorrection(bookedRow, topup, renewal, correctedAmountMinor);
      },
    };
  },

  charge: (row, { amountMinor, tipMinor, day, timeMs, earliestTimeMs }) => ({
    isValid:
      isActive(row) &&
      !isExpired(row, day) &&
      amountMinor + tipMinor <= row.paidMinor + getEarlierFreeMinor(row, earliestTimeMs) &&
      canPay(row, tipMinor),
    applyChanges() {
      const freeMinor = Math.min(getEarlierFreeMinor(row, earliestTimeMs), amountMinor);
      const freeChange = addFreeChange(row, timeMs, -freeMinor);
      const paidMinor = amountMinor - freeMinor + tipMinor;
      addAmounts(row, { freeMinor: -freeMinor, paidMinor: -paidMinor });
      return () => ({
        isValid: true,
        applyChanges() {
          addAmounts(row, { freeMinor, paidMinor });
          freeChange.changeMinor = 0;
        },
      });
    },
  }),

  refund(row, { amountMinor, depositMinor, refundsAllowed, day }) {
    const paidMinor = amountMinor - depositMinor;
    return {
      isValid:
        isActive(row) &&
        [0, row.depositMinor].includes(depositMinor) &&
        paidMinor <= row.paidMinor &&
        (paidMinor <= 0 || (refundsAllowed && !isExpired(row, day))),
      applyChanges() {
        addAmounts(row, { paidMinor: -paidMinor, depositMinor: -depositMinor });
        return () => ({
          isValid: canPay(getCurrentRow(row), -paidMinor),
          applyChanges: () => addAmounts(row, { paidMinor, depositMinor }),
        });
      },
    };
  },

  promo_grant: (row, { amountMinor, day, timeMs }) => ({
    isValid: (isActive(row) || isSpare(row)) && canHold(row, amountMinor),
    applyChanges() {
      addAmounts(row, { freeMinor: amountMinor });
      addFreeChange(row, timeMs, amountMinor);
      addRenewal(row, day);
    },
  }),

  promo_revoke: (row, { amountMinor, timeMs }) => ({
    isValid: amountMinor <= row.freeMinor,
    applyChanges() {
      addAmounts(row, { freeMinor: -amountMinor });
      addFreeChange(row, timeMs, -amountMinor);
    },
  }),

  changeStatus: (row, { status, holdReason }) => ({
    isValid: ["active", "hold"].includes(row.status) && (status === "active" || !isReturned(row)),
    applyChanges: () => Object.assign(row, { status, isDisputed: holdReason === "disputed" }),
  }),

  returnCard(row, { role, refundsAllowed, day, timeMs }) {
    const isBalancePayable = refundsAllowed && !isExpired(row, day) && row.paidMinor > 0;
    const isDepositPayable = row.depositMinor > Math.max(-row.paidMinor, 0);
    const isPermitted = role === "manager" || isActive(row) || isSpare(row);
    return {
      isValid: isPermitted && !isBalancePayable && !isDepositPayable,
      applyChanges() {
        addFreeChange(row, timeMs, -row.freeMinor);
        Object.assign(row, { freeMinor: 0, returnedAtMs: timeMs });
      },
    };
  },

  replaceCard: (row, { spareRow }) => ({
    isValid:
      ["active", "hold"].includes(row.status) &&
      !row.isDisputed &&
      !row.isWrittenOff &&
      (!isReturned(row) || hasMoney(row)) &&
      isSpare(spareRow) &&
      !spareRow.hasMovement,
    applyChanges() {
      const { paidMinor, freeMinor, renewals, freeChanges } = row;
      Object.assign(spareRow, {
        status: "active",
        isReplacement: true,
        paidMinor,
        freeMinor,
        renewals,
        freeChanges,
      });
      Object.assign(row, {
        status: "replaced",
        replacement: spareRow,
        paidMinor: 0,
        freeMinor: 0,
        depositMinor: 0,
      });
    },
  }),

  writeOffCard: (row, { day, dayStartMs, timeMs }) => ({
    isValid:
      ["active", "spare"].includes(row.status) &&
      hasMoney(row) &&
      (isExpired(row, day) || (isReturned(row) && row.returnedAtMs < dayStartMs)),
    applyChanges() {
      row.isWrittenOff ||= row.paidMinor !== 0;
      addFreeChange(row, timeMs, -row.freeMinor);
      Object.assign(row, { paidMinor: 0, freeMinor: 0, depositMinor: 0 });
      row.returnedAtMs ??= timeMs;
    },
  }),
};
