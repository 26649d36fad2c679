-- Suggestions for "Save place", loaded from OpenStreetMap. Owners' saved places never come here.
CREATE TABLE "Place" (
  "placeRef" text PRIMARY KEY,
  "category" text NOT NULL,
  "name" text NOT NULL,
  "lat" double precision NOT NULL,
  "lng" double precision NOT NULL
);

-- Mercator stretches a small area equally in every direction, so what is nearest on it is nearest on the ground.
CREATE FUNCTION mercator(lat double precision, lng double precision) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS 'SELECT point(radians(lng), asinh(tan(radians(lat))))';
CREATE INDEX ON "Place" USING gist (mercator("lat", "lng"));
