-- The console lists accounts newest first.
CREATE INDEX ON "User" ("createdAt", "id");
