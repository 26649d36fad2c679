CREATE TABLE "Reading" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "odometerKm" integer NOT NULL,
  "odometerAt" timestamptz(3) NOT NULL,
  "mayLower" boolean,
  "oldMeterKm" integer,
  "tripId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Reading" ("ownerId", "createdAt", "id");

ALTER TABLE "Expense" ADD COLUMN "mayLower" boolean;
ALTER TABLE "MaintenanceEvent" ADD COLUMN "mayLower" boolean;
ALTER TABLE "Reminder" ADD COLUMN "retargetedAt" timestamptz(3);

-- An odometer is worked out from a vehicle's latest readings, its highest ones and its meter changes.
CREATE INDEX ON "Reading" ("vehicleId", "odometerAt");
CREATE INDEX ON "Reading" ("vehicleId", "odometerKm");
CREATE INDEX ON "Reading" ("vehicleId") WHERE "oldMeterKm" IS NOT NULL;
CREATE INDEX ON "Expense" ("vehicleId", "odometerKm") WHERE "odometerKm" IS NOT NULL;
CREATE INDEX ON "MaintenanceEvent" ("vehicleId", "odometerKm") WHERE "odometerKm" IS NOT NULL;

-- Each vehicle's first and latest reading become records, under the ids that `readingIdOf` gives on a device.
CREATE EXTENSION IF NOT EXISTS "uuid-ossp";
INSERT INTO "Reading" ("id", "ownerId", "vehicleId", "odometerKm", "odometerAt", "tripId", "createdAt", "updatedAt")
SELECT
  uuid_generate_v5(
    '3f1d6c0a-8b52-4e7d-9a41-6c2e0b7f5d93',
    v."id" || '/reading/' || to_char(typed."at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ),
  v."ownerId", v."id", typed."km", typed."at",
  (
    SELECT t."id" FROM "Trip" t
    WHERE t."vehicleId" = v."id" AND t."isManual" AND t."endedAt" = typed."at" - interval '1 millisecond' LIMIT 1
  ),
  typed."at", v."updatedAt"
FROM "Vehicle" v, LATERAL (
  SELECT v."odometerKm", v."odometerAt" WHERE v."odometerAt" IS NOT NULL
  UNION ALL
  SELECT v."firstOdometerKm", v."firstOdometerAt"
  WHERE v."firstOdometerKm" IS NOT NULL AND v."firstOdometerAt" < v."odometerAt"
) typed ("km", "at");

-- One timed in the future would outrank every new reading. It moves back as far as it can without passing anything.
UPDATE "Reading" r SET "odometerAt" = LEAST(r."odometerAt", GREATEST(
  now() - CASE WHEN r."odometerAt" = v."odometerAt" THEN interval '0' ELSE interval '1 second' END,
  (SELECT max("odometerAt") FROM "Expense" WHERE "vehicleId" = v."id"),
  (SELECT max("odometerAt") FROM "MaintenanceEvent" WHERE "vehicleId" = v."id"),
  (SELECT max(COALESCE("endedAt", "startedAt")) + interval '1 millisecond' FROM "Trip" WHERE "vehicleId" = v."id")
))
FROM "Vehicle" v WHERE v."id" = r."vehicleId" AND r."odometerAt" > now();

INSERT INTO "RecordVersion" ("id", "ownerId", "type", "counter", "deleted")
SELECT r."id", r."ownerId", 'reading', u."syncCounter" + row_number() OVER (PARTITION BY u."id" ORDER BY r."id"), false
FROM "Reading" r JOIN "User" u ON u."id" = r."ownerId";

UPDATE "User" u SET "syncCounter" = u."syncCounter" + added."count"
FROM (SELECT "ownerId", count(*) FROM "Reading" GROUP BY "ownerId") added WHERE added."ownerId" = u."id";
