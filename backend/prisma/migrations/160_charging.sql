ALTER TABLE "Expense" ADD COLUMN "chargePlace" text;

CREATE TABLE "FreeCharge" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "quantity" double precision NOT NULL,
  "date" date NOT NULL,
  "odometerKm" integer,
  "odometerAt" timestamptz(3),
  "mayLower" boolean,
  "fullTank" boolean NOT NULL,
  "missedFill" boolean NOT NULL,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "FreeCharge" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "FreeCharge" ("vehicleId", "date");
CREATE INDEX ON "FreeCharge" ("vehicleId", "odometerKm") WHERE "odometerKm" IS NOT NULL;
