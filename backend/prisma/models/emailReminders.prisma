model ReminderMail {
  userId String    @id @db.Uuid
  origin String
  day    DateTime? @db.Date
  handed Json      @default("{}")
}
