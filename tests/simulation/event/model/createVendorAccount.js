import { groupBy, sumBy } from "es-toolkit";

function sumAmounts(records) {
  return sumBy(records, ({ amountMinor }) => amountMinor);
}

function sumSales(sales) {
  return {
    saleCount: sales.length,
    salesMinor: sumAmounts(sales),
    tipMinor: sumBy(sales, ({ tipMinor }) => tipMinor),
  };
}

/** A vendor's own record of the sales that their screen confirmed and the money that they got. */
export function createVendorAccount({ name, commissionBasisPoints, feeMinor }, getDate) {
  const sales = [];
  const payouts = [];

  /** The contract rounds the commission once a day. */
  function getCommissionMinor() {
    return sumBy(Object.values(groupBy(sales, ({ date }) => date)), (daySales) =>
      Math.round((sumAmounts(daySales) * commissionBasisPoints) / 10_000),
    );
  }

  return {
    name,
    sales,
    payouts,
    getTodayTotals: () => sumSales(sales.filter(({ date }) => date === getDate())),

    getTotals() {
      const totals = sumSales(sales);
      const commissionMinor = getCommissionMinor();
      const earnedMinor = totals.salesMinor - commissionMinor + totals.tipMinor;
      const paidMinor = sumAmounts(payouts);
      const owedMinor = earnedMinor - feeMinor - paidMinor;
      return { ...totals, commissionMinor, earnedMinor, feeMinor, paidMinor, owedMinor };
    },

    recordSale({ amountMinor, tipMinor = 0, items = [] }) {
      sales.push({ date: getDate(), amountMinor, tipMinor, items });
    },

    recordPayout({ method, amountMinor }) {
      payouts.push({ date: getDate(), method, amountMinor });
    },
  };
}
