import { recutStories } from '../services/community/stories.js';

// A migration that changes how stories are cut also queues this job, by its name.
export default { name: 'recutStories', schedule: '*/15 * * * *', run: recutStories };
