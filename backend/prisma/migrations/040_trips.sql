CREATE TABLE "Trip" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "status" text NOT NULL,
  "date" date NOT NULL,
  "startedAt" timestamptz(3) NOT NULL,
  "endedAt" timestamptz(3),
  "distanceKm" double precision NOT NULL,
  "movingSeconds" integer NOT NULL,
  "fuelPricePerUnit" double precision,
  "mileageKmpl" double precision,
  "title" text,
  "notes" text,
  "isManual" boolean NOT NULL,
  "route" text,
  "progress" integer[] NOT NULL,
  "pointCount" integer NOT NULL,
  "storedPoints" integer,
  "photoIds" uuid[] NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Trip" ("ownerId", "date", "createdAt", "id");

CREATE TABLE "TripTrack" (
  "tripId" uuid PRIMARY KEY REFERENCES "Trip" ON DELETE CASCADE,
  "packed" text NOT NULL
);

CREATE TABLE "SavedPlace" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "tripId" uuid NOT NULL REFERENCES "Trip" ON DELETE CASCADE,
  "category" text NOT NULL,
  "name" text NOT NULL,
  "lat" double precision NOT NULL,
  "lng" double precision NOT NULL,
  "placeRef" text,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "SavedPlace" ("ownerId", "createdAt", "id");
CREATE INDEX ON "SavedPlace" ("tripId");
