import { saveRestoreList } from '../services/restore/restoreList.js';

// The database also queues this job, by its name, whenever the list gains an entry.
export default { name: 'saveRestoreList', schedule: '*/5 * * * *', run: saveRestoreList };
