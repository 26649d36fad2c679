ALTER TABLE "Vehicle" ADD COLUMN "soldOn" date;

CREATE TABLE "Ownership" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "earns" boolean,
  "boughtOn" date,
  "purchaseInr" numeric(11, 2),
  "valueInr" numeric(11, 2),
  "saleInr" numeric(11, 2),
  "saleStepsDone" text[] NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Ownership" ("ownerId", "createdAt", "id");
CREATE INDEX ON "Ownership" ("vehicleId");

CREATE TABLE "Earning" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "amountInr" numeric(9, 2) NOT NULL,
  "date" date NOT NULL,
  "paidBy" text,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Earning" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "Earning" ("vehicleId", "date");

CREATE TABLE "FixedPayment" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "category" text NOT NULL,
  "amountInr" numeric(9, 2) NOT NULL,
  "date" date NOT NULL,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "FixedPayment" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "FixedPayment" ("vehicleId", "date");

CREATE TABLE "RepeatingCost" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "vehicleId" uuid NOT NULL REFERENCES "Vehicle" ON DELETE CASCADE,
  "category" text NOT NULL,
  "amountInr" numeric(9, 2) NOT NULL,
  "every" text NOT NULL,
  "weekdays" integer[] NOT NULL,
  "startsOn" date NOT NULL,
  "endsOn" date,
  "count" integer,
  "note" text,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "RepeatingCost" ("ownerId", "createdAt", "id");
CREATE INDEX ON "RepeatingCost" ("vehicleId");

CREATE TABLE "PaymentChange" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "repeatingCostId" uuid NOT NULL REFERENCES "RepeatingCost" ON DELETE CASCADE,
  "date" date NOT NULL,
  "kind" text NOT NULL,
  "amountInr" numeric(9, 2),
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "PaymentChange" ("ownerId", "date", "createdAt", "id");
CREATE INDEX ON "PaymentChange" ("repeatingCostId", "date");
