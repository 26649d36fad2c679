-- What "userId" is told of. Names and texts are looked up as it is read, so blocks, hiding and edits apply.
CREATE TABLE "Activity" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "kind" text NOT NULL,
  "groupId" uuid,
  "actorId" uuid REFERENCES "User" ON DELETE SET NULL,
  "postId" uuid REFERENCES "Post" ON DELETE CASCADE,
  "commentId" uuid REFERENCES "Comment" ON DELETE CASCADE,
  "communityId" uuid REFERENCES "Community" ON DELETE CASCADE,
  "details" jsonb NOT NULL DEFAULT '{}',
  "isSeen" boolean NOT NULL DEFAULT false,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Activity" ("userId", "createdAt", "id");
CREATE INDEX ON "Activity" ("userId", "createdAt") WHERE NOT "isSeen";
CREATE INDEX ON "Activity" ("createdAt");
CREATE UNIQUE INDEX ON "Activity" ("groupId", "userId", "kind") WHERE "groupId" IS NOT NULL;
CREATE INDEX ON "Activity" ("actorId", "userId") WHERE "actorId" IS NOT NULL;
CREATE INDEX ON "Activity" ("postId") WHERE "postId" IS NOT NULL;
CREATE INDEX ON "Activity" ("commentId") WHERE "commentId" IS NOT NULL;
CREATE INDEX ON "Activity" ("communityId") WHERE "communityId" IS NOT NULL;

CREATE TABLE "MutedPost" (
  "postId" uuid NOT NULL REFERENCES "Post" ON DELETE CASCADE,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  PRIMARY KEY ("postId", "userId")
);
CREATE INDEX ON "MutedPost" ("userId");
