model Paper {
  id         String   @id @db.Uuid
  ownerId    String   @db.Uuid
  vehicleId  String   @db.Uuid
  type       String
  title      String?
  number     String?
  issuer     String?
  helpline   String?
  reminderId String?  @db.Uuid
  loggedBy   String?  @db.Uuid
  createdAt  DateTime @db.Timestamptz(3)
  updatedAt  DateTime @db.Timestamptz(3)
}

model PaperCopy {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  vehicleId String   @db.Uuid
  paperId   String   @db.Uuid
  format    String
  blobUrl   String?
  loggedBy  String?  @db.Uuid
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model Licence {
  id           String    @id @db.Uuid
  ownerId      String    @db.Uuid
  number       String?
  issuer       String?
  helpline     String?
  dueDate      DateTime? @db.Date
  snoozedUntil DateTime? @db.Date
  doneAt       DateTime? @db.Timestamptz(3)
  createdAt    DateTime  @db.Timestamptz(3)
  updatedAt    DateTime  @db.Timestamptz(3)
}

model LicenceCopy {
  id        String   @id @db.Uuid
  ownerId   String   @db.Uuid
  licenceId String   @db.Uuid
  format    String
  blobUrl   String?
  createdAt DateTime @db.Timestamptz(3)
  updatedAt DateTime @db.Timestamptz(3)
}

model CopyFile {
  id        String    @id @db.Uuid
  copyId    String?   @unique @db.Uuid
  heldUntil DateTime? @db.Timestamptz(3)
}
