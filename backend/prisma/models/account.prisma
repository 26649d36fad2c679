model Purchase {
  id           String    @id
  userId       String    @db.Uuid
  expiresAt    DateTime  @db.Timestamptz(3)
  endedThrough DateTime? @db.Timestamptz(3)
}
