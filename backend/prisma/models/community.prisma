model Follow {
  followerId String   @db.Uuid
  followeeId String   @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)

  @@id([followerId, followeeId])
}

model Block {
  blockerId String   @db.Uuid
  blockedId String   @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  @@id([blockerId, blockedId])
}

model Community {
  id          String   @id @default(uuid()) @db.Uuid
  name        String
  vehicleType String?
  make        String?
  model       String?
  modelKey    String?
  searchKey   String
  description String
  rules       String
  creatorId   String?  @db.Uuid
  memberCount Int      @default(0)
  createdAt   DateTime @db.Timestamptz(3)
}

model Membership {
  communityId String   @db.Uuid
  userId      String   @db.Uuid
  role        String
  joinedAt    DateTime @db.Timestamptz(3)
  isLeaving   Boolean  @default(false)

  @@id([communityId, userId])
}

model Post {
  id           String   @id @db.Uuid
  authorId     String   @db.Uuid
  communityId  String?  @db.Uuid
  kind         String
  text         String
  photoIds     String[] @default([]) @db.Uuid
  vehicleId    String?  @db.Uuid
  tripId       String?  @db.Uuid
  tourId       String?  @db.Uuid
  tickedPlaceIds String[] @default([]) @db.Uuid
  revision     Int      @default(0)
  likeCount    Int      @default(0)
  commentCount Int      @default(0)
  status       String   @default("visible")
  statusBy     String?
  statusReason String?
  editedAt     DateTime? @db.Timestamptz(3)
  createdAt    DateTime @db.Timestamptz(3)
}

model Comment {
  id           String   @id @db.Uuid
  postId       String   @db.Uuid
  parentId     String?  @db.Uuid
  authorId     String   @db.Uuid
  text         String
  revision     Int      @default(0)
  status       String   @default("visible")
  statusBy     String?
  statusReason String?
  editedAt     DateTime? @db.Timestamptz(3)
  createdAt    DateTime @db.Timestamptz(3)
}

model Like {
  postId String @db.Uuid
  userId String @db.Uuid

  @@id([postId, userId])
}

model PrivacyZone {
  id      String @id @default(uuid()) @db.Uuid
  ownerId String @db.Uuid
  lat     Float
  lng     Float
  radiusM Float
  isApplied Boolean @default(false)
}

model TripStory {
  sourceId      String   @db.Uuid
  tripId        String?  @unique @db.Uuid
  tripIds       String[] @db.Uuid
  ownerId       String   @db.Uuid
  distanceKm    Float?
  movingSeconds Int?
  route         String?
  placeIds      String[] @db.Uuid
  needsCut      Boolean  @default(false)

  @@id([ownerId, sourceId])
}

model Report {
  id         String   @id @default(uuid()) @db.Uuid
  targetType String
  targetId   String   @db.Uuid
  reporterId String?  @db.Uuid
  subjectId  String   @db.Uuid
  postId     String?  @db.Uuid
  commentId  String?  @db.Uuid
  reason     String
  status     String   @default("open")
  reportedText String?
  createdAt  DateTime @db.Timestamptz(3)

  @@unique([targetId, targetType, reporterId])
}

model ModerationAction {
  id          String   @id @default(uuid()) @db.Uuid
  actorId     String?  @db.Uuid
  action      String
  targetType  String
  targetId    String?  @db.Uuid
  communityId String?  @db.Uuid
  reason      String
  createdAt   DateTime @default(now()) @db.Timestamptz(3)
}

model AttachedPhoto {
  photoId String @id @db.Uuid
  ownerId String @db.Uuid
}

model Ban {
  communityId String   @db.Uuid
  userId      String   @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)

  @@id([communityId, userId])
}

model HiddenVehicle {
  vehicleId String @id @db.Uuid
}

model ListedWord {
  key  String @id
  word String
}

model PinnedPost {
  communityId String @id @db.Uuid
  postId      String @db.Uuid
}

model SearchEntry {
  id          BigInt   @id @default(autoincrement())
  postId      String   @db.Uuid
  commentId   String?  @db.Uuid
  communityId String?  @db.Uuid
  createdAt   DateTime @db.Timestamptz(3)
  words       Unsupported("tsvector")
}
