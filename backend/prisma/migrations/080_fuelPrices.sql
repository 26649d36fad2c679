-- A state's own price has an empty city.
CREATE TABLE "FuelPrice" (
  "state" text NOT NULL,
  "city" text NOT NULL,
  "fuelType" text NOT NULL,
  "pricePerUnit" double precision NOT NULL,
  "fetchedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("state", "city", "fuelType")
);

-- How the daily price feed last went. There is at most one row.
CREATE TABLE "PriceFeedRun" (
  "id" integer PRIMARY KEY,
  "triedAt" timestamptz(3) NOT NULL,
  "succeededAt" timestamptz(3),
  "priceCount" integer NOT NULL DEFAULT 0,
  "failure" text,
  "rowErrors" text[] NOT NULL DEFAULT '{}'
);
