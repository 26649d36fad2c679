CREATE TABLE "Expense" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "category" text NOT NULL,
  "amountInr" numeric(9, 2) NOT NULL,
  "date" date NOT NULL,
  "odometerKm" integer,
  "odometerAt" timestamptz(3),
  "note" text,
  "quantity" double precision,
  "pricePerUnit" double precision,
  "fuelType" text,
  "fullTank" boolean NOT NULL,
  "missedFill" boolean NOT NULL,
  "isEstimate" boolean NOT NULL,
  "tripId" uuid,
  "maintenanceId" uuid,
  "buildEntryId" uuid,
  "receiptPhotoId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Expense" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "Expense" ("vehicleId", "date");
