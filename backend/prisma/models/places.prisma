model Place {
  placeRef String @id
  category String
  name     String
  lat      Float
  lng      Float
}

model PlaceListing {
  placeRef String
  loadedAt DateTime @db.Timestamptz(3)

  @@id([placeRef, loadedAt])
}
