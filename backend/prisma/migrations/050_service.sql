CREATE TABLE "MaintenanceEvent" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "type" text NOT NULL,
  "otherTypes" text[] NOT NULL,
  "date" date NOT NULL,
  "odometerKm" integer,
  "odometerAt" timestamptz(3),
  "estimatedKm" integer,
  "costInr" numeric(9, 2),
  "workshop" text,
  "notes" text,
  "expenseId" uuid,
  "receiptPhotoId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "MaintenanceEvent" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "MaintenanceEvent" ("vehicleId", "date");

CREATE TABLE "Reminder" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "type" text NOT NULL,
  "title" text,
  "dueDate" date,
  "dueOdometerKm" integer,
  "everyMonths" integer,
  "everyKm" integer,
  "snoozedUntil" date,
  "doneAt" timestamptz(3),
  "maintenanceId" uuid,
  "doneById" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Reminder" ("ownerId", "createdAt", "id");
CREATE INDEX ON "Reminder" ("vehicleId");
