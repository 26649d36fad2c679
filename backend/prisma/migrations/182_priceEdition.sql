-- One row, whose stamp changes with any fuel price, so that a sync can tell a device to fetch its prices again.
CREATE TABLE "PriceEdition" ("stamp" uuid PRIMARY KEY);
INSERT INTO "PriceEdition" ("stamp") VALUES (gen_random_uuid());

CREATE FUNCTION stamp_prices() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "PriceEdition" SET "stamp" = gen_random_uuid();
  RETURN NULL;
END $$;
CREATE TRIGGER stamp_prices BEFORE INSERT OR UPDATE OR DELETE ON "FuelPrice" EXECUTE FUNCTION stamp_prices();
