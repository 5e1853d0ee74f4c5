-- Spots whose feed entry may be out of date. A change to many spots marks them here, and they are
-- republished in small batches afterwards. A spot may be marked twice, so no marker waits for another.
CREATE TABLE stale_spots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  spot_id uuid NOT NULL
);
CREATE INDEX stale_spots_by_spot ON stale_spots (spot_id);

-- Every entry up to `shaped_position` has this `shape`, or is marked as stale.
ALTER TABLE feed ADD shape text, ADD shaped_position bigint NOT NULL DEFAULT 0;
