model Mod {
  id          String   @id @default(uuid()) @db.Uuid
  name        String
  category    String
  description String
  priceMinInr Float
  priceMaxInr Float
  fits        Json
  sellerLinks Json
  imageUrls   String[] @default([])
  active      Boolean  @default(true)
  nameKey     String   @unique
  fitKeys     String[]
  searchText  String
  createdAt   DateTime @db.Timestamptz(3)
}

model ModFit {
  id          String   @db.Uuid
  fitKey      String
  category    String
  priceMinInr Float
  priceMaxInr Float
  createdAt   DateTime @db.Timestamptz(3)

  @@id([id, fitKey])
}

model WishlistItem {
  userId    String   @db.Uuid
  modId     String   @db.Uuid
  vehicleId String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)

  @@id([userId, modId])
}
