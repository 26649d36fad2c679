// Models are in models/, one file for each area. Keys, indexes and cascades are in the SQL migrations.
generator client {
  provider = "prisma-client-js"
}

datasource db {
  provider = "postgresql"
}
