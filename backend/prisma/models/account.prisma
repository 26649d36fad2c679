model Purchase {
  id        String   @id
  userId    String   @db.Uuid
  expiresAt DateTime @db.Timestamptz(3)
}
