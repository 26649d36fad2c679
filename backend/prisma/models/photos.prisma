model Album {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  name      String
  vehicleId String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model Photo {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  albumId   String?  @db.Uuid
  width     Int
  height    Int
  isShared  Boolean
  blobUrl   String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model BuildEntry {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  vehicleId String   @db.Uuid
  title     String
  notes     String?
  date      DateTime @db.Date
  photoIds  String[] @db.Uuid
  modId     String?  @db.Uuid
  part      String?
  costInr   Decimal? @db.Decimal(9, 2)
  expenseId String?  @db.Uuid
  loggedBy  String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model PhotoFile {
  id        String    @id @db.Uuid
  photoId   String?   @unique @db.Uuid
  heldUntil DateTime? @db.Timestamptz(3)
}
