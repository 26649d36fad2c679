model RecordVersion {
  id      String  @db.Uuid
  ownerId String  @db.Uuid
  type    String
  counter Int
  deleted Boolean
  edits   Json    @default("[]")
  revoked Boolean @default(false)

  @@id([id, ownerId])
}

model AppliedChange {
  ownerId   String   @db.Uuid
  id        String   @db.Uuid
  appliedAt DateTime @db.Timestamptz(3)

  @@id([ownerId, id])
}
