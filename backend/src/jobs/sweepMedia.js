import { sweepMedia } from '../services/media/mediaFiles.js';

// The database also queues this job, by its name, whenever photos are deleted.
export default { name: 'sweepMedia', schedule: '*/15 * * * *', run: sweepMedia };
