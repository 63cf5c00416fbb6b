-- The office's part of unexplained_late_cash, stored at the close: { movement id: signed amount }.
ALTER TABLE days ADD COLUMN office_late_cash jsonb NOT NULL DEFAULT '{}';

-- The totals that the manager compared at the close: [{ method, expectedMinor, reportedMinor }].
ALTER TABLE days ADD COLUMN bank_reports jsonb NOT NULL DEFAULT '[]';

DROP INDEX movements_with_late_cash;

CREATE INDEX late_payments ON movements (venue_id, sequence)
  WHERE is_received_after_close AND method <> 'card';
