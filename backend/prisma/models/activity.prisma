model Activity {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @db.Uuid
  kind        String
  groupId     String?  @db.Uuid
  actorId     String?  @db.Uuid
  postId      String?  @db.Uuid
  commentId   String?  @db.Uuid
  communityId String?  @db.Uuid
  details     Json     @default("{}")
  isSeen      Boolean  @default(false)
  createdAt   DateTime @db.Timestamptz(3)
}

model MutedPost {
  postId String @db.Uuid
  userId String @db.Uuid

  @@id([postId, userId])
}
