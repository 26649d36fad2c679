-- A post's public link. The restore list names it by "id", since its "code" is a secret.
CREATE TABLE "PostLink" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "postId" uuid NOT NULL UNIQUE REFERENCES "Post" ON DELETE CASCADE,
  "authorId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "code" text NOT NULL UNIQUE,
  "createdAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "PostLink" ("authorId");

-- Links that go with their post need no entries of their own.
CREATE TRIGGER list_withdrawn_link AFTER DELETE ON "PostLink" FOR EACH ROW WHEN (pg_trigger_depth() = 0)
  EXECUTE FUNCTION list_row_for_restore('withdrawnLink', 'DELETE', 'authorId', 'id');

-- Lists the kinds hiddenPost, removedPost, hiddenComment and removedComment.
CREATE FUNCTION list_status_for_restore() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM list_for_restore(status || TG_TABLE_NAME, ARRAY[NEW."authorId", NEW."id"], status = NEW."status")
  FROM unnest(ARRAY[NEW."status", OLD."status"]) status WHERE status <> 'visible';
  RETURN NULL;
END $$;
CREATE TRIGGER list_status AFTER UPDATE OF "status" ON "Post" FOR EACH ROW WHEN (OLD."status" <> NEW."status")
  EXECUTE FUNCTION list_status_for_restore();
CREATE TRIGGER list_status AFTER UPDATE OF "status" ON "Comment" FOR EACH ROW WHEN (OLD."status" <> NEW."status")
  EXECUTE FUNCTION list_status_for_restore();
