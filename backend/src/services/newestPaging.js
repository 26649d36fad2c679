import { id, moment } from '@pahiya/core/fields';
import { keyPaging } from './paging.js';

export const newestPaging = keyPaging({ createdAt: moment, id });
