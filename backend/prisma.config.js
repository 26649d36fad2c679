import { fileURLToPath } from 'node:url';
import { defineConfig } from 'prisma/config';

// Migrations are plain SQL, so Prisma's schema engine is never run. Naming any file stops `generate` downloading it.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= fileURLToPath(import.meta.url);

export default defineConfig({ schema: 'prisma' });
