CREATE TABLE "Paper" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "type" text NOT NULL,
  "title" text,
  "number" text,
  "issuer" text,
  "helpline" text,
  "reminderId" uuid,
  "loggedBy" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Paper" ("ownerId", "createdAt", "id");
CREATE INDEX ON "Paper" ("vehicleId");

CREATE TABLE "PaperCopy" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "paperId" uuid NOT NULL REFERENCES "Paper" ON DELETE CASCADE,
  "format" text NOT NULL,
  "blobUrl" text,
  "loggedBy" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "PaperCopy" ("ownerId", "createdAt", "id");
CREATE INDEX ON "PaperCopy" ("vehicleId");
CREATE INDEX ON "PaperCopy" ("paperId");

CREATE TABLE "Licence" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "number" text,
  "issuer" text,
  "helpline" text,
  "dueDate" date,
  "snoozedUntil" date,
  "doneAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Licence" ("ownerId", "createdAt", "id");

CREATE TABLE "LicenceCopy" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "licenceId" uuid NOT NULL REFERENCES "Licence" ON DELETE CASCADE,
  "format" text NOT NULL,
  "blobUrl" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "LicenceCopy" ("ownerId", "createdAt", "id");
CREATE INDEX ON "LicenceCopy" ("licenceId");

-- As "PhotoFile", for a copy of either kind. A trigger stands in for the foreign key that two parents rule out.
CREATE TABLE "CopyFile" ("id" uuid PRIMARY KEY, "copyId" uuid UNIQUE, "heldUntil" timestamptz(3));

CREATE FUNCTION release_copy_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "CopyFile" SET "copyId" = NULL WHERE "copyId" IN (SELECT "id" FROM deleted);
  IF FOUND THEN PERFORM graphile_worker.add_job('sweepMedia'); END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER release_copy_files AFTER DELETE ON "PaperCopy" REFERENCING OLD TABLE AS deleted
  FOR EACH STATEMENT EXECUTE FUNCTION release_copy_files();
CREATE TRIGGER release_copy_files AFTER DELETE ON "LicenceCopy" REFERENCING OLD TABLE AS deleted
  FOR EACH STATEMENT EXECUTE FUNCTION release_copy_files();
