CREATE TABLE "Ban" (
  "communityId" uuid NOT NULL REFERENCES "Community" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("communityId", "userId")
);
CREATE INDEX ON "Ban" ("userId");

-- Apart from the vehicle's own row, which its owner can write.
CREATE TABLE "HiddenVehicle" ("vehicleId" uuid PRIMARY KEY REFERENCES "Vehicle" ON DELETE CASCADE);

-- "key" is core's phraseKey of the word.
CREATE TABLE "ListedWord" ("key" text PRIMARY KEY, "word" text NOT NULL);

-- Rises with each decision or correction, so that a decision made on an older view can be refused.
ALTER TABLE "Post" ADD "revision" integer NOT NULL DEFAULT 0;
ALTER TABLE "Comment" ADD "revision" integer NOT NULL DEFAULT 0;
