import { executeStatement, runTransaction } from "../database/query.js";

// Higher than the number of card versions that one database can issue per millisecond.
const VERSIONS_PER_MILLISECOND = 100;

/**
 * Gives every card a version above any that a device can hold. A restored backup has older
 * versions than the devices' caches, which would otherwise ignore the restored balances.
 */
export function refreshCardCaches({ pool, clock }) {
  return runTransaction(pool, async (client) => {
    await executeStatement(client, "SELECT id FROM venues ORDER BY id FOR NO KEY UPDATE");
    await executeStatement(
      client,
      "SELECT setval('card_versions', greatest(last_value, $1)) FROM card_versions",
      [clock.now() * VERSIONS_PER_MILLISECOND],
    );
    const { rowCount } = await executeStatement(
      client,
      "UPDATE cards SET version = nextval('card_versions')",
    );
    return rowCount;
  });
}
