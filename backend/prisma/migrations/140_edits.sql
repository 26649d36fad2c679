-- Which devices know of each edit, so that a change can be kept from destroying one that its author had not seen.
ALTER TABLE "RecordVersion" ADD COLUMN "edits" jsonb NOT NULL DEFAULT '[]';

-- Who wrote what is not known for these, so each counts as one edit of the whole record.
UPDATE "RecordVersion" SET "edits" = jsonb_build_array(jsonb_build_object('counter', "counter", 'devices', '[]'::jsonb));
