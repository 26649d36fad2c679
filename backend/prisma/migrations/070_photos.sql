CREATE TABLE "Album" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "vehicleId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Album" ("ownerId", "createdAt", "id");

CREATE TABLE "Photo" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "albumId" uuid,
  "width" integer NOT NULL,
  "height" integer NOT NULL,
  "isShared" boolean NOT NULL,
  "blobUrl" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Photo" ("ownerId", "createdAt", "id");

ALTER TABLE "User" ADD FOREIGN KEY ("avatarPhotoId") REFERENCES "Photo" ON DELETE SET NULL;
CREATE INDEX ON "User" ("avatarPhotoId") WHERE "avatarPhotoId" IS NOT NULL;

CREATE FUNCTION drop_unshared_avatar() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "User" SET "avatarPhotoId" = NULL WHERE "avatarPhotoId" = NEW."id";
  RETURN NULL;
END $$;
CREATE TRIGGER drop_unshared_avatar AFTER UPDATE ON "Photo"
  FOR EACH ROW WHEN (OLD."isShared" AND NOT NEW."isShared") EXECUTE FUNCTION drop_unshared_avatar();

-- One upload's files in the media store. A row with no photo is swept, unless an upload in progress holds it.
CREATE TABLE "PhotoFile" (
  "id" uuid PRIMARY KEY,
  "photoId" uuid UNIQUE REFERENCES "Photo" ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  "heldUntil" timestamptz(3)
);

CREATE FUNCTION queue_media_sweep() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM graphile_worker.add_job('sweepMedia') WHERE EXISTS (SELECT FROM deleted);
  RETURN NULL;
END $$;
CREATE TRIGGER queue_media_sweep AFTER DELETE ON "Photo" REFERENCING OLD TABLE AS deleted
  FOR EACH STATEMENT EXECUTE FUNCTION queue_media_sweep();

CREATE TABLE "BuildEntry" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "title" text NOT NULL,
  "notes" text,
  "date" date NOT NULL,
  "photoIds" uuid[] NOT NULL,
  "modId" uuid,
  "part" text,
  "costInr" numeric(9, 2),
  "expenseId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "BuildEntry" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "BuildEntry" ("vehicleId", "date");
