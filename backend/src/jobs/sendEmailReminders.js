import { sendEmailReminders } from '../services/emailReminders/send.js';

// 09:00 in India, then hourly until 20:00 for those who were missed or have just subscribed.
export default { name: 'sendEmailReminders', schedule: '30 3-14 * * *', run: sendEmailReminders };
