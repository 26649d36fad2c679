model MaintenanceEvent {
  id             String    @id @db.Uuid
  ownerId        String    @db.Uuid
  vehicleId      String    @db.Uuid
  type           String
  otherTypes     String[]
  title          String?
  date           DateTime  @db.Date
  odometerKm     Int?
  odometerAt     DateTime? @db.Timestamptz(3)
  mayLower       Boolean?
  estimatedKm    Int?
  costInr        Decimal?  @db.Decimal(9, 2)
  workshop       String?
  notes          String?
  expenseId      String?   @db.Uuid
  receiptPhotoId String?   @db.Uuid
  loggedBy       String?   @db.Uuid
  createdAt      DateTime  @db.Timestamptz(3)
  updatedAt      DateTime  @db.Timestamptz(3)
}

model Reminder {
  id            String    @id @db.Uuid
  ownerId       String    @db.Uuid
  vehicleId     String    @db.Uuid
  type          String
  title         String?
  dueDate       DateTime? @db.Date
  dueOdometerKm Int?
  retargetedAt  DateTime? @db.Timestamptz(3)
  everyMonths   Int?
  everyKm       Int?
  snoozedUntil  DateTime? @db.Date
  doneAt        DateTime? @db.Timestamptz(3)
  maintenanceId String?   @db.Uuid
  doneById      String?   @db.Uuid
  loggedBy      String?   @db.Uuid
  createdAt     DateTime  @db.Timestamptz(3)
  updatedAt     DateTime  @db.Timestamptz(3)
}
