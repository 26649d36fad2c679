-- An odometer is worked out from a vehicle's latest readings and the trips that ended after them.
CREATE INDEX ON "Expense" ("vehicleId", "date") WHERE "odometerKm" IS NOT NULL;
CREATE INDEX ON "Trip" ("vehicleId", COALESCE("endedAt", "startedAt"));
