model Ownership {
  id            String    @id @db.Uuid
  ownerId       String    @db.Uuid
  vehicleId     String    @db.Uuid
  earns         Boolean?
  boughtOn      DateTime? @db.Date
  purchaseInr   Decimal?  @db.Decimal(11, 2)
  valueInr      Decimal?  @db.Decimal(11, 2)
  saleInr       Decimal?  @db.Decimal(11, 2)
  saleStepsDone String[]
  createdAt     DateTime  @db.Timestamptz(3)
  updatedAt     DateTime  @db.Timestamptz(3)
}

model Earning {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  vehicleId String   @db.Uuid
  amountInr Decimal  @db.Decimal(9, 2)
  date      DateTime @db.Date
  paidBy    String?
  note      String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model FixedPayment {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  vehicleId String   @db.Uuid
  category  String
  amountInr Decimal  @db.Decimal(9, 2)
  date      DateTime @db.Date
  note      String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model RepeatingCost {
  id        String    @id @db.Uuid
  ownerId   String    @db.Uuid
  vehicleId String    @db.Uuid
  category  String
  amountInr Decimal   @db.Decimal(9, 2)
  every     String
  weekdays  Int[]
  startsOn  DateTime  @db.Date
  endsOn    DateTime? @db.Date
  count     Int?
  note      String?
  createdAt DateTime  @db.Timestamptz(3)
  updatedAt DateTime  @db.Timestamptz(3)
}

model PaymentChange {
  id              String   @id @db.Uuid
  ownerId         String   @db.Uuid
  repeatingCostId String   @db.Uuid
  date            DateTime @db.Date
  kind            String
  amountInr       Decimal? @db.Decimal(9, 2)
  createdAt       DateTime @db.Timestamptz(3)
  updatedAt       DateTime @db.Timestamptz(3)
}
