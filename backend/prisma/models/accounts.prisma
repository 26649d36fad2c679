model User {
  id                  String    @id @default(uuid()) @db.Uuid
  email               String?   @unique
  phone               String?   @unique
  handle              String?   @unique
  displayName         String?
  city                String?
  state               String?
  language            String    @default("en")
  emailReminders      Boolean   @default(false)
  avatarPhotoId       String?   @db.Uuid
  role                String    @default("user")
  isPremium           Boolean   @default(false)
  premiumUntil        DateTime? @db.Timestamptz(3)
  suspended           Boolean   @default(false)
  termsAcceptedAt     DateTime? @db.Timestamptz(3)
  deletionRequestedAt DateTime? @db.Timestamptz(3)
  hasShared           Boolean   @default(false)
  sharedDefaults      Json?
  syncCounter         Int       @default(0)
  syncEpoch           String    @default("")
  createdAt           DateTime  @default(now()) @db.Timestamptz(3)
}

model SignInCode {
  address   String
  hash      String
  tries     Int      @default(0)
  isSent    Boolean  @default(true)
  expiresAt DateTime @db.Timestamptz(3)

  @@id([address, hash])
}

model Session {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @db.Uuid
  expiresAt DateTime @db.Timestamptz(3)
}

model RefreshToken {
  hash      String    @id
  sessionId String    @db.Uuid
  usedAt    DateTime? @db.Timestamptz(3)
}

model RateLimit {
  key    String  @id
  points Int     @default(0)
  expire BigInt?
}
