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
