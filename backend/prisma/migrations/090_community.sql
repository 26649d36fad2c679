CREATE INDEX ON "User" ("id") WHERE "deletionRequestedAt" IS NOT NULL;

CREATE TABLE "Follow" (
  "followerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "followeeId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("followerId", "followeeId"),
  CHECK ("followerId" <> "followeeId")
);
CREATE INDEX ON "Follow" ("followeeId", "createdAt");

CREATE TABLE "Block" (
  "blockerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "blockedId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "createdAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("blockerId", "blockedId"),
  CHECK ("blockerId" <> "blockedId")
);
CREATE INDEX ON "Block" ("blockedId");

CREATE TABLE "Community" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "name" text NOT NULL,
  "vehicleType" text,
  "make" text,
  "model" text,
  "modelKey" text,
  "searchKey" text NOT NULL,
  "description" text NOT NULL,
  "rules" text NOT NULL,
  "creatorId" uuid REFERENCES "User" ON DELETE SET NULL,
  "memberCount" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX ON "Community" (lower("name"));
CREATE INDEX ON "Community" ("creatorId");

CREATE TABLE "Membership" (
  "communityId" uuid NOT NULL REFERENCES "Community" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "role" text NOT NULL,
  "joinedAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("communityId", "userId")
);
CREATE INDEX ON "Membership" ("userId");
CREATE UNIQUE INDEX ON "Membership" ("communityId") WHERE "role" = 'owner';

CREATE TABLE "Post" (
  "id" uuid PRIMARY KEY,
  "authorId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "communityId" uuid REFERENCES "Community" ON DELETE SET NULL,
  "kind" text NOT NULL,
  "text" text NOT NULL,
  "photoIds" uuid[] NOT NULL DEFAULT '{}',
  "vehicleId" uuid REFERENCES "Vehicle" ON DELETE SET NULL,
  "tripId" uuid REFERENCES "Trip" ON DELETE SET NULL,
  "likeCount" integer NOT NULL DEFAULT 0,
  "commentCount" integer NOT NULL DEFAULT 0,
  "status" text NOT NULL DEFAULT 'visible',
  "statusBy" text,
  "statusReason" text,
  "createdAt" timestamptz(3) NOT NULL
);
-- The feed chooses its posts from these two indexes alone, and reads only the chosen rows.
CREATE INDEX ON "Post" ("authorId", "createdAt", "id") INCLUDE ("status");
CREATE INDEX ON "Post" ("communityId", "createdAt", "id") INCLUDE ("status", "authorId") WHERE "communityId" IS NOT NULL;
CREATE INDEX ON "Post" ("vehicleId") WHERE "vehicleId" IS NOT NULL;
CREATE INDEX ON "Post" ("tripId") WHERE "tripId" IS NOT NULL;

CREATE TABLE "Comment" (
  "id" uuid PRIMARY KEY,
  "postId" uuid NOT NULL REFERENCES "Post" ON DELETE CASCADE,
  "authorId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "text" text NOT NULL,
  "status" text NOT NULL DEFAULT 'visible',
  "statusBy" text,
  "statusReason" text,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Comment" ("postId", "createdAt", "id");
CREATE INDEX ON "Comment" ("authorId");

CREATE TABLE "Like" (
  "postId" uuid NOT NULL REFERENCES "Post" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  PRIMARY KEY ("postId", "userId")
);
CREATE INDEX ON "Like" ("userId");

CREATE TABLE "PrivacyZone" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "lat" double precision NOT NULL,
  "lng" double precision NOT NULL,
  "radiusM" double precision NOT NULL
);
CREATE INDEX ON "PrivacyZone" ("ownerId");

-- What is left of a shared trip outside its owner's privacy zones. Posts read this and never the trip.
CREATE TABLE "TripStory" (
  "tripId" uuid PRIMARY KEY REFERENCES "Trip" ON DELETE CASCADE,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "distanceKm" double precision,
  "movingSeconds" integer,
  "route" text,
  "placeIds" uuid[] NOT NULL
);
CREATE INDEX ON "TripStory" ("ownerId");

-- A place was checked against the zones where it stood then, so one that moves leaves the story.
CREATE FUNCTION drop_moved_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "TripStory" SET "placeIds" = array_remove("placeIds", OLD."id") WHERE "tripId" = OLD."tripId";
  RETURN NULL;
END $$;
CREATE TRIGGER drop_moved_place AFTER UPDATE ON "SavedPlace"
FOR EACH ROW WHEN ((OLD."lat", OLD."lng") <> (NEW."lat", NEW."lng")) EXECUTE FUNCTION drop_moved_place();

-- "subjectId" is the person reported, or the author of what was. A report of a comment also names its post.
CREATE TABLE "Report" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "targetType" text NOT NULL,
  "targetId" uuid NOT NULL,
  "reporterId" uuid REFERENCES "User" ON DELETE SET NULL,
  "subjectId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "postId" uuid REFERENCES "Post" ON DELETE CASCADE,
  "commentId" uuid REFERENCES "Comment" ON DELETE CASCADE,
  "reason" text NOT NULL,
  "status" text NOT NULL DEFAULT 'open',
  "createdAt" timestamptz(3) NOT NULL,
  UNIQUE ("targetId", "targetType", "reporterId")
);
CREATE INDEX ON "Report" ("createdAt") WHERE "status" = 'open';
CREATE INDEX ON "Report" ("reporterId");
CREATE INDEX ON "Report" ("subjectId");
CREATE INDEX ON "Report" ("postId");
CREATE INDEX ON "Report" ("commentId");

CREATE TABLE "ModerationAction" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "actorId" uuid REFERENCES "User" ON DELETE SET NULL,
  "action" text NOT NULL,
  "targetType" text NOT NULL,
  "targetId" uuid,
  "communityId" uuid REFERENCES "Community" ON DELETE SET NULL,
  "reason" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON "ModerationAction" ("createdAt", "id");
CREATE INDEX ON "ModerationAction" ("communityId", "createdAt", "id");
CREATE INDEX ON "ModerationAction" ("actorId");
CREATE INDEX ON "ModerationAction" ("targetId");

-- The database keeps the counts, so that they hold under parallel requests and when a deletion cascades.
CREATE FUNCTION count_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Community" SET "memberCount" = "memberCount" + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE "id" = coalesce(NEW."communityId", OLD."communityId");
  RETURN NULL;
END $$;
CREATE TRIGGER count_members AFTER INSERT OR DELETE ON "Membership" FOR EACH ROW EXECUTE FUNCTION count_members();

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Post" SET "likeCount" = "likeCount" + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE "id" = coalesce(NEW."postId", OLD."postId");
  RETURN NULL;
END $$;
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON "Like" FOR EACH ROW EXECUTE FUNCTION count_likes();

CREATE FUNCTION count_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Post"
  SET "commentCount" = "commentCount" + (NEW."status" = 'visible' IS TRUE)::int - (OLD."status" = 'visible' IS TRUE)::int
  WHERE "id" = coalesce(NEW."postId", OLD."postId");
  RETURN NULL;
END $$;
CREATE TRIGGER count_comments AFTER INSERT OR DELETE OR UPDATE OF "status" ON "Comment"
FOR EACH ROW EXECUTE FUNCTION count_comments();
