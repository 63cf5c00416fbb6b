-- Up Migration

DROP INDEX cards_by_version;

CREATE INDEX cards_by_version ON cards (venue_id, version);

DROP INDEX
  movements_by_venue, movements_by_day, movements_by_stand, movements_by_stand_and_type,
  movements_by_type;

-- Each index returns one filter's movements in list order. The columns after `sequence` let
-- PostgreSQL apply further filters without reading the table rows that they exclude.
CREATE INDEX movements_by_venue
  ON movements (venue_id, sequence, occurred_at, amount_minor, staff_id, type);
CREATE INDEX movements_by_day ON movements (venue_id, day_id, sequence);
CREATE INDEX movements_by_stand
  ON movements (venue_id, stand_id, sequence, day_id, occurred_at, amount_minor, staff_id, type);
CREATE INDEX movements_by_type
  ON movements (venue_id, type, sequence, day_id, occurred_at, amount_minor, staff_id)
  WHERE type <> 'charge';

-- By default a table is analyzed after 10% of its rows change, so a new venue in a large database
-- would have no statistics for days. A fixed row count gives it statistics on its first day.
ALTER TABLE movements
  SET (autovacuum_analyze_scale_factor = 0, autovacuum_analyze_threshold = 2000);
ALTER TABLE cards
  SET (autovacuum_analyze_scale_factor = 0, autovacuum_analyze_threshold = 2000);
ALTER TABLE card_search_keys
  SET (autovacuum_analyze_scale_factor = 0, autovacuum_analyze_threshold = 2000);
ALTER TABLE refusals
  SET (autovacuum_analyze_scale_factor = 0, autovacuum_analyze_threshold = 500);
