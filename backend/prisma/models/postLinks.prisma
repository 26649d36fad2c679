model PostLink {
  id        String   @id @default(uuid()) @db.Uuid
  postId    String   @unique @db.Uuid
  authorId  String   @db.Uuid
  code      String   @unique
  createdAt DateTime @db.Timestamptz(3)
}
