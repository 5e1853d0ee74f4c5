-- An import replaces the contents of all these tables in one transaction.

-- At most one row, for the latest import. `pack` lists the tiles of the offline pack.
CREATE TABLE geo_import (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  version text NOT NULL,
  imported_at timestamptz NOT NULL,
  pack json NOT NULL
);

-- While this is empty, the bundled districts apply.
CREATE TABLE districts (
  id text PRIMARY KEY,
  name text NOT NULL,
  okrug text NOT NULL,
  approximate boolean NOT NULL,
  polygon json NOT NULL
);

CREATE TABLE addresses (
  id integer PRIMARY KEY,
  street text NOT NULL,
  house text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  district_id text,
  town text
);
-- In Moscow a degree of longitude is 0.565 of a degree of latitude.
CREATE INDEX addresses_by_position ON addresses USING gist (point(lon * 0.565, lat));

CREATE TABLE places (
  id integer PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('street', 'metro')),
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  district_id text
);

-- Map features and labels, cut along the tile grid so that drawing a tile reads one row.
CREATE TABLE map_cells (
  z integer,
  x integer,
  y integer,
  data bytea NOT NULL,
  PRIMARY KEY (z, x, y)
);
