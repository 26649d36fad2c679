CREATE TABLE "Tour" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "title" text NOT NULL,
  "notes" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Tour" ("ownerId", "createdAt", "id");

CREATE TABLE "TripBill" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "tripId" uuid NOT NULL REFERENCES "Trip" ON DELETE CASCADE,
  "category" text NOT NULL,
  "amountInr" numeric(9, 2) NOT NULL,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "TripBill" ("ownerId", "createdAt", "id");
CREATE INDEX ON "TripBill" ("tripId");

ALTER TABLE "Trip"
  ADD "tourId" uuid,
  ADD "pointsFrom" timestamptz(3),
  ADD "pointsUntil" timestamptz(3),
  ADD "origin" text,
  ADD "destination" text,
  ADD "importKey" text,
  ADD "isUntimed" boolean NOT NULL DEFAULT false,
  ADD "isOffOdometer" boolean NOT NULL DEFAULT false;
CREATE INDEX ON "Trip" ("tourId") WHERE "tourId" IS NOT NULL;

ALTER TABLE "SavedPlace" ALTER "lat" DROP NOT NULL, ALTER "lng" DROP NOT NULL, ADD "reachedAt" timestamptz(3);
