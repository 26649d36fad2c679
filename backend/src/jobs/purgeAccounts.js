import { purgeAccounts } from '../services/account/purge.js';

export default { name: 'purgeAccounts', schedule: '41 * * * *', run: purgeAccounts };
