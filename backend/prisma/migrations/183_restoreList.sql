-- What a restored backup must not undo. services/restore/ copies these to the media store, and reapplies them.
CREATE TABLE "RestoreEntry" (
  "kind" text NOT NULL,
  "ids" uuid[] NOT NULL,
  "isInForce" boolean NOT NULL,
  "at" timestamptz NOT NULL,
  "isSaved" boolean NOT NULL DEFAULT false,
  "part" text NOT NULL GENERATED ALWAYS AS (left("ids"[1]::text, 1)) STORED,
  PRIMARY KEY ("kind", "ids")
);
CREATE INDEX ON "RestoreEntry" ("part");
CREATE INDEX ON "RestoreEntry" ("part") WHERE NOT "isSaved";

-- One for each of the list's files. "savedAt" is null until the file has been written.
CREATE TABLE "RestorePart" ("id" text PRIMARY KEY, "savedAt" timestamptz(3), "lostAt" timestamptz(3));
INSERT INTO "RestorePart" ("id") SELECT to_hex(digit) FROM generate_series(0, 15) digit;

CREATE FUNCTION names_erased_account(named uuid[]) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (SELECT FROM unnest(named) id JOIN "RestoreEntry" e ON e."kind" = 'erasure' AND e."ids" = ARRAY[id])
$$;

CREATE FUNCTION list_for_restore(listed_kind text, listed_ids uuid[], in_force boolean) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF names_erased_account(listed_ids) THEN RETURN; END IF;
  PERFORM graphile_worker.add_job('saveRestoreList') WHERE NOT EXISTS (SELECT FROM "RestoreEntry" WHERE NOT "isSaved");
  INSERT INTO "RestoreEntry" AS e ("kind", "ids", "isInForce", "at")
  VALUES (listed_kind, listed_ids, in_force, clock_timestamp())
  ON CONFLICT ("kind", "ids") DO UPDATE SET "isInForce" = in_force, "at" = EXCLUDED."at", "isSaved" = false
  WHERE e."isInForce" <> in_force;
END $$;

-- Its arguments are: the kind; what puts it in force, which is 'INSERT', 'DELETE' or a column being set (the trigger's
-- other events lift it); and the columns that hold the ids, a person's first.
CREATE FUNCTION list_row_for_restore() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE changed jsonb := coalesce(to_jsonb(NEW), to_jsonb(OLD));
BEGIN
  PERFORM list_for_restore(
    TG_ARGV[0],
    ARRAY(SELECT (changed ->> name)::uuid FROM unnest(TG_ARGV[2:]) name),
    CASE TG_OP WHEN 'UPDATE' THEN changed -> TG_ARGV[1] NOT IN ('null', 'false') ELSE TG_OP = TG_ARGV[1] END);
  RETURN NULL;
END $$;

CREATE TRIGGER list_deletion_request AFTER UPDATE OF "deletionRequestedAt" ON "User" FOR EACH ROW
  WHEN (OLD."deletionRequestedAt" IS DISTINCT FROM NEW."deletionRequestedAt")
  EXECUTE FUNCTION list_row_for_restore('deletionRequest', 'deletionRequestedAt', 'id');
CREATE TRIGGER list_suspension AFTER UPDATE OF "suspended" ON "User" FOR EACH ROW WHEN (OLD."suspended" <> NEW."suspended")
  EXECUTE FUNCTION list_row_for_restore('suspension', 'suspended', 'id');
CREATE TRIGGER list_sign_out AFTER DELETE ON "Session" FOR EACH ROW WHEN (OLD."expiresAt" > now())
  EXECUTE FUNCTION list_row_for_restore('signOut', 'DELETE', 'userId', 'id');
CREATE TRIGGER list_block AFTER INSERT OR DELETE ON "Block" FOR EACH ROW
  EXECUTE FUNCTION list_row_for_restore('block', 'INSERT', 'blockerId', 'blockedId');
CREATE TRIGGER list_ban AFTER INSERT OR DELETE ON "Ban" FOR EACH ROW
  EXECUTE FUNCTION list_row_for_restore('ban', 'INSERT', 'userId', 'communityId');
CREATE TRIGGER list_deleted_post AFTER DELETE ON "Post" FOR EACH ROW
  EXECUTE FUNCTION list_row_for_restore('deletedPost', 'DELETE', 'authorId', 'id');
-- Comments that go with their post need no entries of their own.
CREATE TRIGGER list_deleted_comment AFTER DELETE ON "Comment" FOR EACH ROW WHEN (pg_trigger_depth() = 0)
  EXECUTE FUNCTION list_row_for_restore('deletedComment', 'DELETE', 'authorId', 'id');

-- For backups that are older than this migration.
INSERT INTO "RestoreEntry" ("kind", "ids", "isInForce", "at")
SELECT 'deletionRequest', ARRAY["id"], true, "deletionRequestedAt" FROM "User" WHERE "deletionRequestedAt" IS NOT NULL
UNION ALL SELECT 'suspension', ARRAY["id"], true, now() FROM "User" WHERE "suspended";
