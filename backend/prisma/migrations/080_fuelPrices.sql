-- A state's own price has an empty city.
CREATE TABLE "FuelPrice" (
  "state" text NOT NULL,
  "city" text NOT NULL,
  "fuelType" text NOT NULL,
  "pricePerUnit" double precision NOT NULL,
  "fetchedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("state", "city", "fuelType")
);
