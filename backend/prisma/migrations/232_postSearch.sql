-- A text as bare words for PostgreSQL's parser, which under the C locale takes a danda, a curly quote or an emoji for
-- part of a word, and under any locale reads "Swiftका" as one. It stems English itself, not Hindi or Tamil.
CREATE FUNCTION search_words(typed text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE words text;
BEGIN
  -- No other encoding has these characters, and normalize() would refuse to run.
  IF getdatabaseencoding() <> 'UTF8' THEN RETURN typed; END IF;
  words := translate(lower(normalize(typed, NFKD)), '०१२३४५६७८९ँॉऑ', '0123456789ंाआ');
  -- Accents, the nukta, invisible marks, apostrophes, and the commas of 1,50,000.
  words := regexp_replace(words, '[\u0300-\u036f\u093c\u00ad\u200b-\u200f\u2060\ufeff''’]|(?<=[0-9]),(?=[0-9])', '', 'g');
  words := regexp_replace(words, '[^a-z0-9\u0900-\u0963\u0971-\u0dff]+', ' ', 'g');
  words := regexp_replace(words, '[\u0900-\u0dff]+', ' \& ', 'g');
  -- "XUV700", "5W30" and "350cc" are also written apart. "i20" is not.
  words := regexp_replace(words, '[a-z0-9][a-z](?=[0-9])|[0-9](?=[a-z]{2})', '\& ', 'g');
  words := regexp_replace(' ' || words || ' ', ' (का|की|के|को|में|से|पर|ने|है|हैं|और|ka|ki|ke|ko|mein|hai|hain|aur)(?= )', '', 'g');
  -- Tamil's plural and case endings, then the last sound, which an ending doubles or changes: பைக்கில் is பைக்.
  words := regexp_replace(words, '([\u0b80-\u0bff]{3})((கள|(?<=[ா-ை])[யவ])?(ில்|ின்|ுக்கு|ை)|கள்|க்கு) ', '\1 ', 'g');
  words := regexp_replace(words, '([\u0b80-\u0bff]{2})([க-ஹ])(்\2)?[்ுை]? ', '\1\2 ', 'g');
  RETURN regexp_replace(words, '([\u0900-\u0963]{2})(ियों|ियां|िया|िये|िए|ाओं|ाएं|ों|ें|ा|ि|ी|े) ', '\1 ', 'g');
END $$;

-- One for each post and comment. "communityId" and "createdAt" are always the post's.
CREATE TABLE "SearchEntry" (
  "id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  "postId" uuid NOT NULL REFERENCES "Post" ON DELETE CASCADE,
  "commentId" uuid REFERENCES "Comment" ON DELETE CASCADE,
  "communityId" uuid,
  "createdAt" timestamptz(3) NOT NULL,
  "words" tsvector NOT NULL
);

CREATE FUNCTION search_vector(typed text) RETURNS tsvector LANGUAGE sql IMMUTABLE
RETURN strip(to_tsvector('english', search_words(typed)));

INSERT INTO "SearchEntry" ("postId", "commentId", "communityId", "createdAt", "words")
SELECT "id", NULL, "communityId", "createdAt", search_vector("text") FROM "Post"
UNION ALL SELECT p."id", c."id", p."communityId", p."createdAt", search_vector(c."text")
FROM "Comment" c JOIN "Post" p ON p."id" = c."postId";

CREATE INDEX ON "SearchEntry" USING gin ("words", (ARRAY["communityId"])) WITH (fastupdate = off);
CREATE INDEX ON "SearchEntry" ("createdAt", "postId");
CREATE INDEX ON "SearchEntry" ("communityId", "createdAt", "postId") WHERE "communityId" IS NOT NULL;
CREATE UNIQUE INDEX ON "SearchEntry" ("postId", "commentId") NULLS NOT DISTINCT;
CREATE INDEX ON "SearchEntry" ("commentId") WHERE "commentId" IS NOT NULL;

CREATE FUNCTION index_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "SearchEntry" ("postId", "communityId", "createdAt", "words")
  VALUES (NEW."id", NEW."communityId", NEW."createdAt", search_vector(NEW."text"))
  ON CONFLICT ("postId", "commentId") DO UPDATE SET "words" = EXCLUDED."words";
  UPDATE "SearchEntry" SET "communityId" = NEW."communityId"
  WHERE "postId" = NEW."id" AND "communityId" IS DISTINCT FROM NEW."communityId";
  RETURN NULL;
END $$;
CREATE TRIGGER index_post AFTER INSERT OR UPDATE OF "text", "communityId" ON "Post"
FOR EACH ROW EXECUTE FUNCTION index_post();

CREATE FUNCTION index_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "SearchEntry" ("postId", "commentId", "communityId", "createdAt", "words")
  SELECT "id", NEW."id", "communityId", "createdAt", search_vector(NEW."text") FROM "Post" WHERE "id" = NEW."postId"
  ON CONFLICT ("postId", "commentId") DO UPDATE SET "words" = EXCLUDED."words";
  RETURN NULL;
END $$;
CREATE TRIGGER index_comment AFTER INSERT OR UPDATE OF "text" ON "Comment" FOR EACH ROW EXECUTE FUNCTION index_comment();
