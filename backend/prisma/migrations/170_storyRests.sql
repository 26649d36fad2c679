-- A story with "needsCut" shows no line, figures or places until the recutStories job has cut it again.
ALTER TABLE "TripStory" ADD "needsCut" boolean NOT NULL DEFAULT false;
CREATE INDEX ON "TripStory" ("ownerId") WHERE "needsCut";

-- These were cut only at their ends, and may pass a home where the trip was paused or left recording.
UPDATE "TripStory" SET "needsCut" = true, "route" = NULL, "distanceKm" = NULL, "movingSeconds" = NULL
WHERE "route" IS NOT NULL;

DO $$ BEGIN
  IF to_regnamespace('graphile_worker') IS NOT NULL THEN PERFORM graphile_worker.add_job('recutStories'); END IF;
END $$;

-- Whether the owner's earlier stories have been checked against this zone.
ALTER TABLE "PrivacyZone" ADD "isApplied" boolean NOT NULL DEFAULT false;

-- Places within a zone that the author chose to show in this post.
ALTER TABLE "Post" ADD "tickedPlaceIds" uuid[] NOT NULL DEFAULT '{}';

CREATE OR REPLACE FUNCTION drop_moved_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "TripStory" SET "placeIds" = array_remove("placeIds", OLD."id") WHERE "tripId" = OLD."tripId";
  UPDATE "Post" SET "tickedPlaceIds" = array_remove("tickedPlaceIds", OLD."id")
  WHERE "authorId" = OLD."ownerId" AND OLD."id" = ANY ("tickedPlaceIds");
  RETURN NULL;
END $$;
