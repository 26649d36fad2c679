model VehicleMember {
  id        String    @id @db.Uuid
  ownerId   String    @db.Uuid
  vehicleId String    @db.Uuid
  userId    String    @db.Uuid
  name      String?
  isOwner   Boolean
  endedAt   DateTime? @db.Timestamptz(3)
  createdAt DateTime  @db.Timestamptz(3)
  updatedAt DateTime  @db.Timestamptz(3)
}

model Drive {
  id         String    @id @db.Uuid
  ownerId    String    @db.Uuid
  vehicleId  String    @db.Uuid
  tripId     String    @db.Uuid
  date       DateTime  @db.Date
  startedAt  DateTime  @db.Timestamptz(3)
  endedAt    DateTime? @db.Timestamptz(3)
  distanceKm Float
  progress   Int[]
  loggedBy   String?   @db.Uuid
  createdAt  DateTime  @db.Timestamptz(3)
  updatedAt  DateTime  @db.Timestamptz(3)
}

model Invite {
  id        String    @id @default(uuid()) @db.Uuid
  vehicleId String    @db.Uuid
  codeHash  String    @unique
  createdAt DateTime  @db.Timestamptz(3)
  expiresAt DateTime  @db.Timestamptz(3)
  usedAt    DateTime? @db.Timestamptz(3)
}
