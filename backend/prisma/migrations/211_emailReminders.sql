ALTER TABLE "User" ADD COLUMN "emailReminders" boolean NOT NULL DEFAULT false;

-- What mail has told an account. "day" is the last on which a server took its turn to write to them.
CREATE TABLE "ReminderMail" (
  "userId" uuid PRIMARY KEY REFERENCES "User" ON DELETE CASCADE,
  "origin" text NOT NULL,
  "day" date,
  "handed" jsonb NOT NULL DEFAULT '{}'
);

CREATE TRIGGER list_email_reminders AFTER UPDATE OF "emailReminders" ON "User" FOR EACH ROW
  WHEN (OLD."emailReminders" <> NEW."emailReminders")
  EXECUTE FUNCTION list_row_for_restore('emailReminders', 'emailReminders', 'id');
