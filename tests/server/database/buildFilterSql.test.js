import assert from "node:assert/strict";
import { test } from "node:test";
import { buildFilterSql } from "@naqra/server/database/buildFilterSql";

test("numbers the filters' parameters after the required values", () => {
  const result = buildFilterSql(["venue", 51], { "type = ?": "charge", "sequence < ?": 7 });

  assert.deepEqual(result, {
    filterSql: "(type = $3) AND (sequence < $4)",
    values: ["venue", 51, "charge", 7],
  });
});

test("omits a condition whose value is null or undefined", () => {
  const result = buildFilterSql(["venue"], { "type = ?": null, "day_id = ?": undefined });

  assert.deepEqual(result, { filterSql: "true", values: ["venue"] });
});

test("keeps a condition whose value is 0, false or an empty string", () => {
  const { values } = buildFilterSql([], {
    "sequence < ?": 0,
    "offline = ?": false,
    "note = ?": "",
  });

  assert.deepEqual(values, [0, false, ""]);
});

test("binds every placeholder of one condition to the same parameter", () => {
  const { filterSql } = buildFilterSql([], { "staff_id = ? OR reporting_staff_id = ?": "id" });

  assert.equal(filterSql, "(staff_id = $1 OR reporting_staff_id = $1)");
});
