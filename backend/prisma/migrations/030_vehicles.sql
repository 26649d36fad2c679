CREATE TABLE "Vehicle" (
  "id" uuid PRIMARY KEY,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "type" text NOT NULL,
  "make" text NOT NULL,
  "model" text NOT NULL,
  "variant" text,
  "fuelType" text NOT NULL,
  "bhp" double precision,
  "torqueNm" double precision,
  "mileageKmpl" double precision,
  "plate" text,
  "year" integer,
  "odometerKm" integer NOT NULL,
  "odometerAt" timestamptz(3),
  "firstOdometerKm" integer,
  "firstOdometerAt" timestamptz(3),
  "isPublic" boolean NOT NULL,
  "defaultAt" timestamptz(3),
  "coverPhotoId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Vehicle" ("ownerId", "createdAt", "id");
