ALTER TABLE "User" ADD COLUMN "language" text NOT NULL DEFAULT 'en';
