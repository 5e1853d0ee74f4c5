-- The driver's own word for the spot, such as "Work". Nobody else sees it.
ALTER TABLE favorites ADD name text NOT NULL DEFAULT '';
