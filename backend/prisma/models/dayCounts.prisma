model DayCount {
  id    String   @id @default(uuid()) @db.Uuid
  table String
  day   DateTime @db.Date
  count Int
}
