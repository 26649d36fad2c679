ALTER TABLE "Post" ADD "editedAt" timestamptz(3);

-- Replies are other people's words, so they outlast the comment that they answer.
ALTER TABLE "Comment" ADD "editedAt" timestamptz(3), ADD "parentId" uuid REFERENCES "Comment" ON DELETE SET NULL;
CREATE INDEX ON "Comment" ("parentId") WHERE "parentId" IS NOT NULL;

-- What the target said when it was reported. It is null until the target is edited.
ALTER TABLE "Report" ADD "reportedText" text;

CREATE TABLE "PinnedPost" (
  "communityId" uuid PRIMARY KEY REFERENCES "Community" ON DELETE CASCADE,
  "postId" uuid NOT NULL REFERENCES "Post" ON DELETE CASCADE
);
CREATE INDEX ON "PinnedPost" ("postId");
