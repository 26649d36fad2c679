-- "rtoCaution" and "needsEngine" are null until staff say. "isEnginePart" follows from the rest, by the rule in core.
ALTER TABLE "Mod" ADD "rtoCaution" boolean, ADD "needsEngine" boolean, ADD "isEnginePart" boolean NOT NULL DEFAULT false;
ALTER TABLE "ModFit" ADD "isEnginePart" boolean NOT NULL DEFAULT false;

CREATE OR REPLACE FUNCTION list_mod_fits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM "ModFit" WHERE "id" = NEW."id";
  END IF;
  INSERT INTO "ModFit" ("id", "fitKey", "category", "priceMinInr", "priceMaxInr", "createdAt", "isEnginePart")
  SELECT NEW."id", unnest(NEW."fitKeys"), NEW."category", NEW."priceMinInr", NEW."priceMaxInr", NEW."createdAt",
    NEW."isEnginePart"
  WHERE NEW."active";
  RETURN NULL;
END $$;

UPDATE "Mod" SET "isEnginePart" = true WHERE "category" = 'exhaust'
  OR ("category" = 'performance' AND "name" !~* '\y(brake|tyre|strut|battery|charger|hub motor|ev)s?\y');

ALTER TABLE "WishlistItem" DROP CONSTRAINT "WishlistItem_pkey",
  ADD "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(), ADD UNIQUE ("userId", "modId", "vehicleId");

-- A wish outlives its vehicle only as the owner's last wish for that mod.
CREATE FUNCTION drop_spare_wish() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "WishlistItem" WHERE "id" = NEW."id"
    AND EXISTS (SELECT FROM "WishlistItem" WHERE "userId" = NEW."userId" AND "modId" = NEW."modId" AND "id" <> NEW."id");
  RETURN NULL;
END $$;
CREATE TRIGGER drop_spare_wish AFTER UPDATE OF "vehicleId" ON "WishlistItem" FOR EACH ROW WHEN (NEW."vehicleId" IS NULL)
  EXECUTE FUNCTION drop_spare_wish();

CREATE INDEX ON "BuildEntry" ("modId", "date", "createdAt", "id") WHERE "modId" IS NOT NULL;

-- "buildEntryId" is no foreign key, since the entry may not have synced yet.
CREATE TABLE "ModSuggestion" (
  "id" uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "category" text NOT NULL,
  "description" text,
  "priceInr" double precision NOT NULL,
  "fits" jsonb NOT NULL,
  "url" text,
  "buildEntryId" uuid,
  "status" text NOT NULL DEFAULT 'waiting',
  "modId" uuid REFERENCES "Mod" ON DELETE SET NULL,
  "reason" text,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "ModSuggestion" ("userId", "createdAt", "id");
CREATE INDEX ON "ModSuggestion" ("createdAt", "id") WHERE "status" = 'waiting';
CREATE INDEX ON "ModSuggestion" ("modId");
