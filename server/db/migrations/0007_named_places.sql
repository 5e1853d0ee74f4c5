-- Parks, malls and the like join streets and metro stations. `lines` holds a street's course or a
-- place's outline as lists of [lon, lat]; rows of an earlier import have none.
ALTER TABLE places DROP CONSTRAINT places_kind_check, ADD COLUMN lines json, ADD COLUMN town text;

-- So that the next import can tell whether it would lose most of the map.
ALTER TABLE geo_import ADD COLUMN feature_count integer;

-- The nearest house now comes from the houses file.
DROP INDEX addresses_by_position;
