import { sumBy } from "es-toolkit";

/**
 * What one guest can work out from the terms and the results that they were shown. Each of
 * `receipts` is `{ date, cardLabel, kind, changeMinor }`.
 */
export function createGuestAccount(getDate) {
  const receipts = [];
  let cardLabel = null;
  let freeCreditMinor = 0;
  let depositMinor = 0;
  let forfeitedDepositMinor = 0;

  const getBalanceMinor = () => sumBy(receipts, ({ changeMinor }) => changeMinor);

  function addReceipt(kind, changeMinor) {
    if (changeMinor !== 0) receipts.push({ date: getDate(), cardLabel, kind, changeMinor });
  }

  function changeFreeCredit(changeMinor) {
    freeCreditMinor += changeMinor;
    addReceipt("freeCredit", changeMinor);
  }

  function forfeitDeposit() {
    forfeitedDepositMinor += depositMinor;
    depositMinor = 0;
  }

  return {
    receipts,
    getBalanceMinor,
    getForfeitedDepositMinor: () => forfeitedDepositMinor,
    getRefundableMinor: () => Math.max(getBalanceMinor() - freeCreditMinor + depositMinor, 0),
    recordFreeCredit: changeFreeCredit,

    receiveCard(label) {
      cardLabel = label;
    },

    recordTopup(amountMinor, shownDepositMinor = 0) {
      depositMinor += shownDepositMinor;
      addReceipt("topup", amountMinor);
      addReceipt("deposit", -shownDepositMinor);
    },

    /** A purchase spends free credit first. A tip never does. */
    recordPurchase({ amountMinor, tipMinor = 0 }) {
      freeCreditMinor = Math.max(freeCreditMinor - amountMinor, 0);
      addReceipt("sale", -amountMinor);
      addReceipt("tip", -tipMinor);
    },

    replaceCard(newLabel) {
      const balanceMinor = getBalanceMinor();
      addReceipt("transfer", -balanceMinor);
      cardLabel = newLabel;
      addReceipt("transfer", balanceMinor);
      forfeitDeposit();
    },

    /** A guest whose debt uses up the deposit is paid nothing, and both stay on the card. */
    returnCard(refundMinor) {
      changeFreeCredit(-freeCreditMinor);
      if (refundMinor === 0) return;
      addReceipt("deposit", depositMinor);
      addReceipt("refund", -refundMinor);
      depositMinor = 0;
    },

    expireCard() {
      changeFreeCredit(-freeCreditMinor);
      addReceipt("writeOff", -getBalanceMinor());
      forfeitDeposit();
    },
  };
}
