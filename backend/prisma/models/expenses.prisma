model Expense {
  id             String    @id @db.Uuid
  ownerId        String    @db.Uuid
  vehicleId      String    @db.Uuid
  category       String
  amountInr      Decimal   @db.Decimal(9, 2)
  date           DateTime  @db.Date
  odometerKm     Int?
  odometerAt     DateTime? @db.Timestamptz(3)
  mayLower       Boolean?
  note           String?
  quantity       Float?
  pricePerUnit   Float?
  fuelType       String?
  chargePlace    String?
  fullTank       Boolean
  missedFill     Boolean
  isEstimate     Boolean
  tripId         String?   @db.Uuid
  maintenanceId  String?   @db.Uuid
  buildEntryId   String?   @db.Uuid
  receiptPhotoId String?   @db.Uuid
  isSeparate     Boolean?
  loggedBy       String?   @db.Uuid
  createdAt      DateTime  @db.Timestamptz(3)
  updatedAt      DateTime  @db.Timestamptz(3)
}

model FreeCharge {
  id         String    @id @db.Uuid
  ownerId    String    @db.Uuid
  vehicleId  String    @db.Uuid
  quantity   Float
  date       DateTime  @db.Date
  odometerKm Int?
  odometerAt DateTime? @db.Timestamptz(3)
  mayLower   Boolean?
  fullTank   Boolean
  missedFill Boolean
  note       String?
  loggedBy   String?   @db.Uuid
  createdAt  DateTime  @db.Timestamptz(3)
  updatedAt  DateTime  @db.Timestamptz(3)
}
