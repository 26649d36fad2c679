import { createAdapters } from './adapters/index.js';
import { createContext } from './context.js';
import { createApp } from './createApp.js';
import { settingsFromEnvironment } from './environment.js';
import { serve } from './serve.js';

const settings = settingsFromEnvironment();
const ctx = createContext(settings, createAdapters(settings));
await serve(createApp(ctx), ctx);
