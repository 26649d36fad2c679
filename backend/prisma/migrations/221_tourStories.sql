-- "sourceId" is the story's trip or tour. It has no foreign key, since a posted tour's story outlives its ungrouping.
-- "tripIds" are the trips that its author previewed, so cutting it again adds no day.
ALTER TABLE "TripStory" ADD "sourceId" uuid, ADD "tripIds" uuid[], DROP CONSTRAINT "TripStory_pkey";
UPDATE "TripStory" SET "sourceId" = "tripId", "tripIds" = ARRAY["tripId"];
ALTER TABLE "TripStory"
  ADD PRIMARY KEY ("ownerId", "sourceId"),
  ADD UNIQUE ("tripId"),
  ALTER "tripId" DROP NOT NULL,
  ALTER "tripIds" SET NOT NULL;
DROP INDEX "TripStory_ownerId_idx";

ALTER TABLE "Post" ADD "tourId" uuid;

-- What was trimmed or deleted leaves a story at once, and the recutStories job draws the rest again.
CREATE FUNCTION withdraw_trip_stories() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "TripStory" SET "needsCut" = true, "route" = NULL, "distanceKm" = NULL, "movingSeconds" = NULL
  WHERE "ownerId" = OLD."ownerId" AND OLD."id" = ANY ("tripIds");
  RETURN NULL;
END $$;
CREATE TRIGGER withdraw_deleted_trip AFTER DELETE ON "Trip" FOR EACH ROW EXECUTE FUNCTION withdraw_trip_stories();
CREATE TRIGGER withdraw_trimmed_trip AFTER UPDATE ON "Trip" FOR EACH ROW
WHEN (
  NEW."pointsFrom" > COALESCE(OLD."pointsFrom", '-infinity') OR NEW."pointsUntil" < COALESCE(OLD."pointsUntil", 'infinity')
) EXECUTE FUNCTION withdraw_trip_stories();

CREATE OR REPLACE FUNCTION drop_moved_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "TripStory" SET "placeIds" = array_remove("placeIds", OLD."id")
  WHERE "ownerId" = OLD."ownerId" AND OLD."id" = ANY ("placeIds");
  UPDATE "Post" SET "tickedPlaceIds" = array_remove("tickedPlaceIds", OLD."id")
  WHERE "authorId" = OLD."ownerId" AND OLD."id" = ANY ("tickedPlaceIds");
  RETURN NULL;
END $$;
DROP TRIGGER drop_moved_place ON "SavedPlace";
CREATE TRIGGER drop_moved_place AFTER UPDATE ON "SavedPlace" FOR EACH ROW
WHEN ((OLD."lat", OLD."lng") IS DISTINCT FROM (NEW."lat", NEW."lng")) EXECUTE FUNCTION drop_moved_place();
