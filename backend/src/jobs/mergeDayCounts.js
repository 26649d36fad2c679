import { mergeDayCounts } from '../services/staff/growth.js';

export default { name: 'mergeDayCounts', schedule: '*/10 * * * *', run: mergeDayCounts };
