-- Which loaded files listed each place, so that a later edition of a file can remove the places that have closed.
CREATE TABLE "PlaceListing" (
  "placeRef" text NOT NULL REFERENCES "Place" ON DELETE CASCADE,
  "loadedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("placeRef", "loadedAt")
);

-- Whatever is loaded already counts as one file.
INSERT INTO "PlaceListing" SELECT "placeRef", 'epoch' FROM "Place";
