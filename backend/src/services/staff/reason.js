import { reasonFields } from '@pahiya/core/community';

export const reason = reasonFields.reason.describe('Why, for the action log');
