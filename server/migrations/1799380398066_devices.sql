-- Up Migration

ALTER TABLE devices
  ADD COLUMN number integer,
  ADD COLUMN last_staff_id uuid REFERENCES staff,
  -- Binding the device again keeps a label that a manager has set.
  ADD COLUMN is_label_edited boolean NOT NULL DEFAULT false;

UPDATE devices SET number = numbered.number
FROM (
  SELECT id, row_number() OVER (PARTITION BY venue_id ORDER BY first_bound_at, id) AS number
  FROM devices
) AS numbered
WHERE numbered.id = devices.id;

UPDATE devices SET last_staff_id = last_movement.staff_id
FROM (
  SELECT DISTINCT ON (device_id) device_id, staff_id FROM movements
  ORDER BY device_id, sequence DESC
) AS last_movement
WHERE last_movement.device_id = devices.id;

ALTER TABLE devices
  ALTER COLUMN number SET NOT NULL,
  ADD CONSTRAINT device_number_is_unique UNIQUE (venue_id, number);

DROP INDEX devices_by_venue;

-- The last characters of the code, by which a manager tells codes apart.
ALTER TABLE pairing_codes ADD COLUMN code_suffix text;
