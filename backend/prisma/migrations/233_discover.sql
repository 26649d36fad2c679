CREATE INDEX ON "Post" ("createdAt", "id") INCLUDE ("communityId") WHERE "communityId" IS NOT NULL AND "status" = 'visible';
