/** The banknotes of one day. Floats come from the safe, and all cash goes back to it at night. */
export function createCashDay(date) {
  const drawersByName = new Map();
  const office = { cashMinor: 0, paidOutMinor: 0 };

  function getDrawer(name) {
    if (!drawersByName.has(name)) {
      drawersByName.set(name, { cashMinor: 0, fromSafeMinor: 0, toSafeMinor: 0, countedMinor: 0 });
    }
    return drawersByName.get(name);
  }

  return {
    date,
    drawersByName,
    office,
    getDrawer,

    moveFromSafe(name, amountMinor) {
      getDrawer(name).cashMinor += amountMinor;
      getDrawer(name).fromSafeMinor += amountMinor;
    },

    moveToSafe(name, amountMinor) {
      getDrawer(name).cashMinor -= amountMinor;
      getDrawer(name).toSafeMinor += amountMinor;
    },

    /** Empties a drawer, and returns the amount that it held. */
    moveToOffice(name) {
      const drawer = getDrawer(name);
      drawer.countedMinor = drawer.cashMinor;
      drawer.cashMinor = 0;
      office.cashMinor += drawer.countedMinor;
      return drawer.countedMinor;
    },

    payFromOffice(amountMinor) {
      office.cashMinor -= amountMinor;
      office.paidOutMinor += amountMinor;
    },
  };
}
