model Vehicle {
  id              String    @id @db.Uuid
  ownerId         String    @db.Uuid
  type            String
  make            String
  model           String
  variant         String?
  fuelType        String
  bhp             Float?
  torqueNm        Float?
  mileageKmpl     Float?
  plate           String?
  year            Int?
  odometerKm      Int
  odometerAt      DateTime? @db.Timestamptz(3)
  firstOdometerKm Int?
  firstOdometerAt DateTime? @db.Timestamptz(3)
  isPublic        Boolean
  defaultAt       DateTime? @db.Timestamptz(3)
  coverPhotoId    String?   @db.Uuid
  soldOn          DateTime? @db.Date
  wasShared       Boolean?
  createdAt       DateTime  @db.Timestamptz(3)
  updatedAt       DateTime  @db.Timestamptz(3)
}

model Reading {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  vehicleId  String   @db.Uuid
  odometerKm Int
  odometerAt DateTime @db.Timestamptz(3)
  mayLower   Boolean?
  oldMeterKm Int?
  tripId     String?  @db.Uuid
  loggedBy   String?  @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @db.Timestamptz(3)
}
