ALTER TABLE "Trip" ADD COLUMN "fuelType" text;
