-- How many rows of a table were made on a day in India is the sum of its counts here. Writers only ever add a count, so
-- that owners share no lock, and a job merges the counts of each day.
CREATE TABLE "DayCount" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "table" text NOT NULL,
  "day" date NOT NULL,
  "count" integer NOT NULL
);

CREATE FUNCTION india_day(moment timestamptz) RETURNS date LANGUAGE sql IMMUTABLE
  AS $$ SELECT (moment AT TIME ZONE 'Asia/Kolkata')::date $$;

CREATE FUNCTION count_by_day() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    INSERT INTO "DayCount" ("table", "day", "count")
    VALUES (TG_TABLE_NAME, india_day(OLD."createdAt"), -1), (TG_TABLE_NAME, india_day(NEW."createdAt"), 1);
  ELSE
    INSERT INTO "DayCount" ("table", "day", "count")
    SELECT TG_TABLE_NAME, india_day("createdAt"), sum(CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END) FROM changed GROUP BY 2;
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE counted text;
BEGIN
  FOREACH counted IN ARRAY ARRAY['User', 'Vehicle', 'Trip', 'Post'] LOOP
    EXECUTE format('
      CREATE TRIGGER count_added AFTER INSERT ON %1$I REFERENCING NEW TABLE AS changed EXECUTE FUNCTION count_by_day();
      CREATE TRIGGER count_deleted AFTER DELETE ON %1$I REFERENCING OLD TABLE AS changed EXECUTE FUNCTION count_by_day();
      CREATE TRIGGER count_moved AFTER UPDATE OF "createdAt" ON %1$I
        FOR EACH ROW WHEN (OLD."createdAt" <> NEW."createdAt") EXECUTE FUNCTION count_by_day();
      INSERT INTO "DayCount" ("table", "day", "count") SELECT %1$L, india_day("createdAt"), count(*) FROM %1$I GROUP BY 2',
      counted);
  END LOOP;
END $$;
