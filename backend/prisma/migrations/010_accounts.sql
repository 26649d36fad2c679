CREATE TABLE "User" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "email" text UNIQUE,
  "phone" text UNIQUE,
  "handle" text UNIQUE,
  "displayName" text,
  "city" text,
  "state" text,
  "avatarPhotoId" uuid,
  "role" text NOT NULL DEFAULT 'user',
  "isPremium" boolean NOT NULL DEFAULT false,
  "premiumUntil" timestamptz(3),
  "suspended" boolean NOT NULL DEFAULT false,
  "termsAcceptedAt" timestamptz(3),
  "deletionRequestedAt" timestamptz(3),
  "syncCounter" integer NOT NULL DEFAULT 0,
  "syncEpoch" text NOT NULL DEFAULT '',
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE "SignInCode" (
  "address" text PRIMARY KEY,
  "hash" text NOT NULL,
  "tries" integer NOT NULL DEFAULT 0,
  "expiresAt" timestamptz(3) NOT NULL
);

CREATE TABLE "Session" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Session" ("userId");

CREATE TABLE "RefreshToken" (
  "hash" text PRIMARY KEY,
  "sessionId" uuid NOT NULL REFERENCES "Session" ON DELETE CASCADE,
  "usedAt" timestamptz(3)
);
CREATE INDEX ON "RefreshToken" ("sessionId");

CREATE TABLE "RateLimit" (
  "key" text PRIMARY KEY,
  "points" integer NOT NULL DEFAULT 0,
  "expire" bigint
);
