-- Which account a store's purchase serves. "id" is the store's own, and stays the same across renewals.
CREATE TABLE "Purchase" (
  "id" text PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Purchase" ("userId");
