-- A version is kept for each account that reads a record, so its "ownerId" is the owner of the counter.
-- A revoked one is a tombstone for a record that is no longer that account's to see.
ALTER TABLE "RecordVersion"
  DROP CONSTRAINT "RecordVersion_pkey",
  ADD PRIMARY KEY ("id", "ownerId"),
  ADD COLUMN "revoked" boolean NOT NULL DEFAULT false;

-- "hasShared" spares those who never have any look at memberships.
-- "sharedDefaults" holds a member's own "defaultAt" for each vehicle that is shared with them.
ALTER TABLE "User" ADD COLUMN "hasShared" boolean NOT NULL DEFAULT false, ADD COLUMN "sharedDefaults" jsonb;

ALTER TABLE "Vehicle" ADD COLUMN "wasShared" boolean;
ALTER TABLE "Reading" ADD COLUMN "loggedBy" uuid;
ALTER TABLE "Expense" ADD COLUMN "loggedBy" uuid, ADD COLUMN "isSeparate" boolean;
ALTER TABLE "FreeCharge" ADD COLUMN "loggedBy" uuid;
ALTER TABLE "MaintenanceEvent" ADD COLUMN "loggedBy" uuid;
ALTER TABLE "BuildEntry" ADD COLUMN "loggedBy" uuid;
ALTER TABLE "Reminder" ADD COLUMN "loggedBy" uuid;

-- No counter moves, since a device takes a record with no "loggedBy" for its own account's.
UPDATE "Reading" SET "loggedBy" = "ownerId";
UPDATE "Expense" SET "loggedBy" = "ownerId";
UPDATE "FreeCharge" SET "loggedBy" = "ownerId";
UPDATE "MaintenanceEvent" SET "loggedBy" = "ownerId";
UPDATE "BuildEntry" SET "loggedBy" = "ownerId";
UPDATE "Reminder" SET "loggedBy" = "ownerId";

CREATE TABLE "VehicleMember" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text,
  "isOwner" boolean NOT NULL,
  "endedAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  UNIQUE ("vehicleId", "userId")
);
CREATE INDEX ON "VehicleMember" ("ownerId", "createdAt", "id");
CREATE INDEX ON "VehicleMember" ("userId");

-- A member's private records name the vehicle until the membership ends. Until then, no cascade from the vehicle or
-- its owner may go through.
CREATE FUNCTION refuse_cascade_to_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM "User" WHERE "id" = OLD."userId") THEN
    RAISE foreign_key_violation USING MESSAGE = 'A vehicle cannot be deleted while it has members';
  END IF;
  RETURN OLD;
END $$;
CREATE TRIGGER refuse_cascade_to_member BEFORE DELETE ON "VehicleMember" FOR EACH ROW
  WHEN (OLD."endedAt" IS NULL AND NOT OLD."isOwner") EXECUTE FUNCTION refuse_cascade_to_member();

CREATE TRIGGER list_ended_membership AFTER INSERT OR UPDATE OF "endedAt" ON "VehicleMember" FOR EACH ROW
  WHEN (NOT NEW."isOwner") EXECUTE FUNCTION list_row_for_restore('endedMembership', 'endedAt', 'userId', 'vehicleId');

CREATE TABLE "Drive" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "tripId" uuid NOT NULL,
  "date" date NOT NULL,
  "startedAt" timestamptz(3) NOT NULL,
  "endedAt" timestamptz(3),
  "distanceKm" double precision NOT NULL,
  "progress" integer[] NOT NULL,
  "loggedBy" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Drive" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "Drive" ("vehicleId", COALESCE("endedAt", "startedAt"));

CREATE TABLE "Invite" (
  "id" uuid PRIMARY KEY,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "codeHash" text NOT NULL UNIQUE,
  "createdAt" timestamptz(3) NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  "usedAt" timestamptz(3)
);
CREATE INDEX ON "Invite" ("vehicleId");

CREATE TRIGGER list_used_invite AFTER UPDATE OF "usedAt" ON "Invite" FOR EACH ROW
  EXECUTE FUNCTION list_row_for_restore('spentInvite', 'usedAt', 'id');
CREATE TRIGGER list_withdrawn_invite AFTER DELETE ON "Invite" FOR EACH ROW
  WHEN (OLD."usedAt" IS NULL AND OLD."expiresAt" > now())
  EXECUTE FUNCTION list_row_for_restore('spentInvite', 'DELETE', 'id');
