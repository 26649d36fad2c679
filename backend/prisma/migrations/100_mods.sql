CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- "nameKey", "fitKeys" and "searchText" follow from the other columns, by the rules in core.
CREATE TABLE "Mod" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "name" text NOT NULL,
  "category" text NOT NULL,
  "description" text NOT NULL,
  "priceMinInr" double precision NOT NULL,
  "priceMaxInr" double precision NOT NULL,
  "fits" jsonb NOT NULL,
  "sellerLinks" jsonb NOT NULL,
  "imageUrls" text[] NOT NULL DEFAULT '{}',
  "active" boolean NOT NULL DEFAULT true,
  "nameKey" text NOT NULL UNIQUE,
  "fitKeys" text[] NOT NULL,
  "searchText" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Mod" ("createdAt", "id", "category", "priceMinInr", "priceMaxInr") WHERE "active";
CREATE INDEX ON "Mod" ("priceMinInr", "id", "category", "priceMaxInr") WHERE "active";
CREATE INDEX ON "Mod" ("priceMaxInr", "id", "category", "priceMinInr") WHERE "active";
CREATE INDEX ON "Mod" USING gin ("searchText" gin_trgm_ops, "fitKeys");

-- The listed mods under each fit key, in each sort order, so that a page for one vehicle costs the same
-- however many mods are for other vehicles. Only the trigger below writes it.
CREATE TABLE "ModFit" (
  "id" uuid NOT NULL REFERENCES "Mod" ON DELETE CASCADE,
  "fitKey" text NOT NULL,
  "category" text NOT NULL,
  "priceMinInr" double precision NOT NULL,
  "priceMaxInr" double precision NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("id", "fitKey")
);
CREATE INDEX ON "ModFit" ("fitKey", "createdAt", "id", "category", "priceMinInr", "priceMaxInr");
CREATE INDEX ON "ModFit" ("fitKey", "priceMinInr", "id", "category", "priceMaxInr");
CREATE INDEX ON "ModFit" ("fitKey", "priceMaxInr", "id", "category", "priceMinInr");

CREATE FUNCTION list_mod_fits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM "ModFit" WHERE "id" = NEW."id";
  END IF;
  INSERT INTO "ModFit"
  SELECT NEW."id", unnest(NEW."fitKeys"), NEW."category", NEW."priceMinInr", NEW."priceMaxInr", NEW."createdAt"
  WHERE NEW."active";
  RETURN NULL;
END $$;
CREATE TRIGGER list_mod_fits AFTER INSERT OR UPDATE ON "Mod" FOR EACH ROW EXECUTE FUNCTION list_mod_fits();

CREATE TABLE "WishlistItem" (
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "modId" uuid NOT NULL REFERENCES "Mod" ON DELETE CASCADE,
  "vehicleId" uuid REFERENCES "Vehicle" ON DELETE SET NULL,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("userId", "modId")
);
CREATE INDEX ON "WishlistItem" ("modId");
CREATE INDEX ON "WishlistItem" ("vehicleId");
