-- One row for every record that an owner ever had. A deleted one is its tombstone.
CREATE TABLE "RecordVersion" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "type" text NOT NULL,
  "counter" integer NOT NULL,
  "deleted" boolean NOT NULL
);
CREATE INDEX ON "RecordVersion" ("ownerId", "counter");

CREATE TABLE "AppliedChange" (
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "id" uuid NOT NULL,
  "appliedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("ownerId", "id")
);
