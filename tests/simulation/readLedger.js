async function readCachedCards({ devices, uids }) {
  const cachedCards = [];
  for (const device of devices) {
    device.app.client.markOffline();
    for (const uid of uids) {
      const lookup = await device.lookUpCard(uid);
      cachedCards.push({ uid, deviceName: device.name, card: lookup?.card });
    }
  }
  return cachedCards;
}

async function readValuesByKey(keys, readValue) {
  return new Map(await Promise.all(keys.map(async (key) => [key, await readValue(key)])));
}

/** Reads everything that the checks compare: the server's records and the devices' caches. */
export async function readLedger(simulation) {
  const { server, cardRows, screenRecord, devices } = simulation;
  const dayIds = (await server.listDays()).map(({ id }) => id);
  const urls = screenRecord.cardEvents.map(({ url }) => url).filter(Boolean);
  const standIds = devices
    .filter(({ binding }) => binding.role === "stand")
    .map(({ binding }) => binding.standId);
  return {
    cachedCards: await readCachedCards(simulation),
    cards: await Promise.all(cardRows.map((row) => server.getCardRow(row))),
    days: await Promise.all(dayIds.map((id) => server.getDay(id))),
    drawersByDayId: await readValuesByKey(dayIds, server.listDrawers),
    officesByDayId: await readValuesByKey(dayIds, server.getOffice),
    balancePagesByUrl: await readValuesByKey(urls, (url) => server.balancePages.readPage(url)),
    owedMinorByStandId: await readValuesByKey(standIds, (standId) =>
      server.getStandOwedMinor({ standId }),
    ),
    movements: await server.listMovements(),
    syncFailures: await server.listSyncFailures(),
  };
}
