model Place {
  placeRef String @id
  category String
  name     String
  lat      Float
  lng      Float
}
