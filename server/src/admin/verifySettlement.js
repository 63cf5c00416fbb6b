import { sumSettlements } from "@naqra/domain/settlement";
import { union } from "es-toolkit";
import { queryRows } from "../database/query.js";
import { settleDay } from "../modules/settlement/freezeSettlement.js";
import { listLateCompensationGroups } from "../modules/settlement/repository.js";

async function findDayMismatches(client, { id: dayId, venueId, isClosedByVersion1 }) {
  // Release 1.0 applied a day's rate to all of its sales.
  const lateGroups = isClosedByVersion1
    ? []
    : await listLateCompensationGroups(client, venueId, dayId);
  const settlementLists = await Promise.all([
    queryRows(client, "SELECT * FROM stand_settlements WHERE day_id = $1", [dayId]),
    settleDay(client, dayId, lateGroups),
  ]);
  const standIds = union(...settlementLists.map((rows) => rows.map(({ standId }) => standId)));
  return standIds.flatMap((standId) => {
    const [stored, expected] = settlementLists.map((rows) =>
      sumSettlements(rows.filter((row) => row.standId === standId)),
    );
    return Object.keys(expected)
      .filter((field) => stored[field] !== expected[field])
      .map(
        (field) =>
          `Day ${dayId}: ${field} of stand ${standId} is ${stored[field]}, its movements give ${expected[field]}`,
      );
  });
}

async function findEarningsMismatches(client) {
  const days = await queryRows(
    client,
    `SELECT id, venue_id, unexplained_late_cash IS NULL AS is_closed_by_version_1
     FROM days WHERE status = 'closed'`,
  );
  const mismatches = [];
  for (const day of days) mismatches.push(...(await findDayMismatches(client, day)));
  return mismatches;
}

async function findItemMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT DISTINCT day_id, stand_id FROM (
       SELECT day_id, stand_id, name, amount_minor, quantity FROM item_totals
       UNION ALL
       SELECT
         sale.day_id, sale.stand_id, item.name, item."amountMinor",
         CASE sale.type WHEN 'charge' THEN -item.quantity ELSE item.quantity END
       FROM movements AS sale
       JOIN movements AS charge
         ON (charge.id, charge.venue_id) = (coalesce(sale.ref_movement_id, sale.id), sale.venue_id),
         jsonb_to_recordset(charge.items) AS item (name text, "amountMinor" bigint, quantity integer)
       WHERE charge.items IS NOT NULL
     ) AS terms
     GROUP BY day_id, stand_id, name, amount_minor HAVING sum(quantity) <> 0`,
  );
  return rows.map(
    ({ dayId, standId }) =>
      `Day ${dayId}: the item quantities of stand ${standId} differ from its movements`,
  );
}

/** A payout from the day's cash has an equal cash_out of the office, and its void a cash_in. */
async function findPayoutCashMismatches(client) {
  const rows = await queryRows(
    client,
    `SELECT entry.id FROM stand_entries AS entry
     LEFT JOIN stand_entry_voids AS void ON (entry_id, void.venue_id) = (entry.id, entry.venue_id)
     WHERE (
       SELECT coalesce(sum(CASE type WHEN 'cash_out' THEN amount_minor ELSE -amount_minor END), 0)
       FROM cash_entries
       WHERE venue_id = entry.venue_id AND id IN (entry.cash_entry_id, void.cash_entry_id)
     ) <> CASE
       WHEN entry.cash_entry_id IS NOT NULL AND entry_id IS NULL THEN entry.amount_minor ELSE 0
     END`,
  );
  return rows.map(({ id }) => `Stand entry ${id}: its cash entries differ from its amount`);
}

export async function findSettlementMismatches(client) {
  return [
    ...(await findEarningsMismatches(client)),
    ...(await findItemMismatches(client)),
    ...(await findPayoutCashMismatches(client)),
  ];
}
