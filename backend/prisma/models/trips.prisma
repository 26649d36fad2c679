model Trip {
  id               String    @id @db.Uuid
  ownerId          String    @db.Uuid
  vehicleId        String    @db.Uuid
  status           String
  date             DateTime  @db.Date
  startedAt        DateTime  @db.Timestamptz(3)
  endedAt          DateTime? @db.Timestamptz(3)
  distanceKm       Float
  movingSeconds    Int
  fuelPricePerUnit Float?
  fuelType         String?
  mileageKmpl      Float?
  title            String?
  notes            String?
  isManual         Boolean
  route            String?
  progress         Int[]
  pointCount       Int
  storedPoints     Int?
  photoIds         String[]  @db.Uuid
  createdAt        DateTime  @db.Timestamptz(3)
  updatedAt        DateTime  @db.Timestamptz(3)
}

model TripTrack {
  tripId String @id @db.Uuid
  packed String
}

model SavedPlace {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  tripId    String   @db.Uuid
  category  String
  name      String
  lat       Float
  lng       Float
  placeRef  String?
  note      String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}
