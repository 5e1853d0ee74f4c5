-- Each spot's feed entry again, packed as phones store it. It holds only at its `feed_position`,
-- since another release may publish the spot without it.
CREATE TABLE packed_entries (
  spot_id uuid PRIMARY KEY REFERENCES spots ON DELETE CASCADE,
  feed_position bigint NOT NULL,
  format integer NOT NULL,
  body text NOT NULL
);
