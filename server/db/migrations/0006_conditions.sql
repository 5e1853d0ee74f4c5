-- `json` rather than `jsonb`, which would reorder the keys.
ALTER TABLE spots ADD COLUMN conditions json NOT NULL DEFAULT '{}';
-- Confirmations made up to this time were of stricter conditions, and no longer count.
ALTER TABLE spots ADD COLUMN loosened_at timestamptz;
ALTER TABLE checks ADD COLUMN reason text;
