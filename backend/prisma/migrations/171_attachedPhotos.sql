-- A photo that is shared only because it is attached to a post, or is an avatar. It is private again when those go.
CREATE TABLE "AttachedPhoto" (
  "photoId" uuid PRIMARY KEY REFERENCES "Photo" ON DELETE CASCADE,
  "ownerId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE
);
CREATE INDEX ON "AttachedPhoto" ("ownerId");

CREATE FUNCTION drop_unshared_attachment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "AttachedPhoto" WHERE "photoId" = NEW."id";
  RETURN NULL;
END $$;
CREATE TRIGGER drop_unshared_attachment AFTER UPDATE ON "Photo"
  FOR EACH ROW WHEN (OLD."isShared" AND NOT NEW."isShared") EXECUTE FUNCTION drop_unshared_attachment();

-- Every search would otherwise read through the index's whole list of pending entries.
CREATE INDEX ON "Post" USING gin ("photoIds") WITH (fastupdate = off);
