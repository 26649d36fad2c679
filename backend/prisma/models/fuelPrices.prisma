model FuelPrice {
  state        String
  city         String
  fuelType     String
  pricePerUnit Float
  fetchedAt    DateTime @db.Timestamptz(3)

  @@id([state, city, fuelType])
}
