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
  pointsFrom       DateTime? @db.Timestamptz(3)
  pointsUntil      DateTime? @db.Timestamptz(3)
  photoIds         String[]  @db.Uuid
  tourId           String?   @db.Uuid
  origin           String?
  destination      String?
  importKey        String?
  isUntimed        Boolean   @default(false)
  isOffOdometer    Boolean   @default(false)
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
  lat       Float?
  lng       Float?
  reachedAt DateTime? @db.Timestamptz(3)
  placeRef  String?
  note      String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model Tour {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  title     String
  notes     String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model TripBill {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  tripId    String   @db.Uuid
  category  String
  amountInr Decimal  @db.Decimal(9, 2)
  note      String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}
