-- Accounts whose addresses reach one mailbox share its id. An account with no address has an id of
-- its own, and the server gives older accounts theirs when it starts. A ban marks them all.
ALTER TABLE profiles
  ADD mailbox_id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD is_banned boolean NOT NULL DEFAULT false;
CREATE INDEX profiles_by_mailbox ON profiles (mailbox_id);
CREATE INDEX banned_profiles ON profiles (id) WHERE is_banned;

-- How a new account finds its mailbox. `key_tag` tells which secret the digest was made with.
CREATE TABLE mailboxes (
  id uuid PRIMARY KEY,
  digest text NOT NULL UNIQUE,
  key_tag text NOT NULL
);

-- Who wrote what kind of thing when, by the server's clock: neither backdating nor deleting an
-- item takes it from the daily limits or from the moderators' counts.
CREATE TABLE recent_writes (
  account_id uuid NOT NULL REFERENCES profiles,
  kind text NOT NULL,
  made_at timestamptz NOT NULL
);
CREATE INDEX recent_writes_by_account ON recent_writes (account_id, kind, made_at);
CREATE INDEX recent_writes_by_time ON recent_writes (made_at);

INSERT INTO recent_writes
SELECT * FROM (
  SELECT author_id, 'spots', created_at FROM spots
  UNION ALL SELECT user_id, CASE verdict WHEN 'free' THEN 'confirmations' ELSE 'disputes' END,
    accepted_at FROM checks
  UNION ALL SELECT user_id, 'ratings', updated_at FROM ratings
  UNION ALL SELECT author_id, 'comments', created_at FROM comments
  UNION ALL SELECT author_id, 'photos', created_at FROM photos
  UNION ALL SELECT reporter_id, 'reports', created_at FROM reports
) made (account_id, kind, made_at)
WHERE account_id IS NOT NULL AND made_at > now() - interval '60 days';

-- After a ban or an unban, what is hidden on the spot is worked out again as well.
ALTER TABLE stale_spots ADD needs_review boolean NOT NULL DEFAULT false;

-- The target's content when the report came. Erased with the target or with its author's account.
ALTER TABLE reports ADD reported json;
CREATE INDEX reports_by_spot ON reports (spot_id);

-- What the latest decision on a target replaced, so that its moderator can undo it.
CREATE TABLE last_decisions (
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  moderator_id uuid NOT NULL REFERENCES profiles,
  before json NOT NULL,
  PRIMARY KEY (target_type, target_id)
);

-- Where spots stood before a move. Of earlier moves, only the disputes made there still tell.
CREATE TABLE former_places (
  spot_id uuid NOT NULL REFERENCES spots,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  left_at timestamptz NOT NULL,
  PRIMARY KEY (spot_id, lat, lon)
);
CREATE INDEX former_places_by_place ON former_places USING gist (point(lon, lat));
CREATE INDEX gone_spots_by_place ON spots USING gist (point(lon, lat)) WHERE status <> 'active';

INSERT INTO former_places
SELECT spot_id, checks.lat, checks.lon, max(accepted_at)
FROM checks JOIN spots ON spots.id = spot_id
WHERE verdict <> 'free' AND (checks.lat, checks.lon) <> (spots.lat, spots.lon)
GROUP BY 1, 2, 3;

-- Disputes that a spot took on with its place. One that was made elsewhere has a carrier, the
-- author whose spot brought it here, and lapses while that driver is banned.
CREATE TABLE inherited_disputes (
  spot_id uuid NOT NULL REFERENCES spots,
  check_id uuid NOT NULL REFERENCES checks,
  carrier_id uuid,
  inherited_at timestamptz NOT NULL,
  PRIMARY KEY (spot_id, check_id)
);
CREATE INDEX inherited_disputes_by_check ON inherited_disputes (check_id);
