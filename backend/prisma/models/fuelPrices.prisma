model FuelPrice {
  state        String
  city         String
  fuelType     String
  pricePerUnit Float
  fetchedAt    DateTime @db.Timestamptz(3)

  @@id([state, city, fuelType])
}

model PriceFeedRun {
  id          Int       @id
  triedAt     DateTime  @db.Timestamptz(3)
  succeededAt DateTime? @db.Timestamptz(3)
  priceCount  Int       @default(0)
  failure     String?
  rowErrors   String[]  @default([])
}

model PriceEdition {
  stamp String @id @db.Uuid
}
