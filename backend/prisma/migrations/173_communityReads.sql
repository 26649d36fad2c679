-- "memberCount" leaves out people who have asked for deletion, so that communities can be listed by it from an index.
-- Only the triggers below write "isLeaving".
ALTER TABLE "Membership" ADD "isLeaving" boolean NOT NULL DEFAULT false;

CREATE OR REPLACE FUNCTION count_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Community"
  SET "memberCount" = "memberCount" + (NEW."isLeaving" IS FALSE)::int - (OLD."isLeaving" IS FALSE)::int
  WHERE "id" = coalesce(NEW."communityId", OLD."communityId");
  RETURN NULL;
END $$;
CREATE TRIGGER count_leavers AFTER UPDATE OF "isLeaving" ON "Membership" FOR EACH ROW EXECUTE FUNCTION count_members();

CREATE FUNCTION mark_leaver() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- In one order, so that two people who leave at once cannot deadlock.
  PERFORM FROM "Community" WHERE "id" IN (SELECT "communityId" FROM "Membership" WHERE "userId" = NEW."id")
  ORDER BY "id" FOR NO KEY UPDATE;
  UPDATE "Membership" SET "isLeaving" = NEW."deletionRequestedAt" IS NOT NULL WHERE "userId" = NEW."id";
  RETURN NULL;
END $$;
CREATE TRIGGER mark_leaver AFTER UPDATE OF "deletionRequestedAt" ON "User" FOR EACH ROW
  WHEN ((OLD."deletionRequestedAt" IS NULL) <> (NEW."deletionRequestedAt" IS NULL)) EXECUTE FUNCTION mark_leaver();

CREATE FUNCTION mark_joining_leaver() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW."isLeaving" := EXISTS (SELECT FROM "User" WHERE "id" = NEW."userId" AND "deletionRequestedAt" IS NOT NULL);
  RETURN NEW;
END $$;
CREATE TRIGGER mark_joining_leaver BEFORE INSERT ON "Membership" FOR EACH ROW EXECUTE FUNCTION mark_joining_leaver();

UPDATE "Membership" SET "isLeaving" = true
WHERE "userId" IN (SELECT "id" FROM "User" WHERE "deletionRequestedAt" IS NOT NULL);

CREATE INDEX ON "Community" ("memberCount", "id");
CREATE INDEX ON "Membership" ("communityId", array_position('{owner,moderator,member}', "role"), "joinedAt", "userId");

-- People search: by the start of a handle, by the start of a name, and by any part of either.
CREATE INDEX ON "User" (("handle" COLLATE "C"));
CREATE INDEX ON "User" ((lower("displayName" || ' ' || "handle") COLLATE "C"));
CREATE INDEX ON "User" USING gin (lower(coalesce("displayName", '') || ' ' || "handle") gin_trgm_ops) WITH (fastupdate = off);
