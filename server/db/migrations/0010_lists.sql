-- A spot that the operator imported from a list has the list's name, and no author.
ALTER TABLE spots ALTER author_id DROP NOT NULL, ADD source text;
CREATE INDEX spots_by_source ON spots (source) WHERE source IS NOT NULL;
CREATE INDEX hidden_spots_by_place ON spots USING gist (point(lon, lat)) WHERE status = 'hidden';

-- Where a list put each spot, so that no list brings back what a moderator removed or moved.
CREATE TABLE listed_places (
  spot_id uuid PRIMARY KEY REFERENCES spots,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX listed_places_by_place ON listed_places USING gist (point(lon, lat));
