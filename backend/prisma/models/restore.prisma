model RestoreEntry {
  kind      String
  ids       String[] @db.Uuid
  isInForce Boolean
  at        DateTime @db.Timestamptz(6)
  isSaved   Boolean  @default(false)
  part      String   @default(dbgenerated())

  @@unique([kind, ids])
}

model RestorePart {
  id      String    @id
  savedAt DateTime? @db.Timestamptz(3)
  lostAt  DateTime? @db.Timestamptz(3)
}
