-- Every write to a trip looks for the estimate that must follow it.
CREATE INDEX ON "Expense" ("tripId") WHERE "tripId" IS NOT NULL;
