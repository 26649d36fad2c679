model Mod {
  id           String   @id @default(uuid()) @db.Uuid
  name         String
  category     String
  description  String
  priceMinInr  Float
  priceMaxInr  Float
  fits         Json
  sellerLinks  Json
  imageUrls    String[] @default([])
  active       Boolean  @default(true)
  rtoCaution   Boolean?
  needsEngine  Boolean?
  isEnginePart Boolean  @default(false)
  nameKey      String   @unique
  fitKeys      String[]
  searchText   String
  createdAt    DateTime @db.Timestamptz(3)
}

model ModFit {
  id           String   @db.Uuid
  fitKey       String
  category     String
  priceMinInr  Float
  priceMaxInr  Float
  isEnginePart Boolean  @default(false)
  createdAt    DateTime @db.Timestamptz(3)

  @@id([id, fitKey])
}

model WishlistItem {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @db.Uuid
  modId     String   @db.Uuid
  vehicleId String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)
}

model ModSuggestion {
  id           String   @id @db.Uuid
  userId       String   @db.Uuid
  name         String
  category     String
  description  String?
  priceInr     Float
  fits         Json
  url          String?
  buildEntryId String?  @db.Uuid
  status       String   @default("waiting")
  modId        String?  @db.Uuid
  reason       String?
  createdAt    DateTime @db.Timestamptz(3)
}
